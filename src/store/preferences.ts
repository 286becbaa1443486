import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { Repository } from '@/db/repository';
import type { ReadonlyStore } from '@/lib/readonlyStore';
import type { TryOperation } from './notifier';

export interface Preferences<Fields> extends ReadonlyStore<Fields> {
  /** Applies `changes` immediately, and reverts to the stored values if the write fails. */
  update: (changes: Partial<Fields>) => Promise<void>;
}

/** Loads the options stored under `id`. Every field of `schema` must have a fallback. */
export async function loadPreferences<Fields extends Record<string, unknown>>(
  { repository, tryOperation }: { repository: Repository; tryOperation: TryOperation },
  id: string,
  schema: v.GenericSchema<unknown, Fields>,
): Promise<Preferences<Fields>> {
  const record = await repository.preferences.get(id);
  let storedFields = v.parse(schema, record?.fields ?? {});
  const { setState, ...store } = createStore<Fields>(() => storedFields);
  const mutex = new Mutex();

  // Updates that arrive during a write, as in a slider drag, are combined into the next write.
  async function writeLatestFields(): Promise<void> {
    const fields = store.getState();
    if (fields === storedFields) return;
    const isSaved = await tryOperation('Couldn’t save that change.', () =>
      repository.preferences.put({ id, fields }),
    );
    if (isSaved) storedFields = fields;
    else setState(storedFields, true);
  }

  return {
    ...store,
    update(changes) {
      setState(changes);
      return mutex.runExclusive(writeLatestFields);
    },
  };
}
