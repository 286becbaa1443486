import type { FakeFile } from '@test/support/fakes/fileStore';
import { selectRows } from '@test/support/fakes/sqlDatabase';
import type { LaunchedStores } from '@test/support/launchStores';

export interface WalkState {
  app: LaunchedStores;
  isTunerFocused: boolean;
  /** Every row id and playable file that has been stored. */
  savedItems: Set<string | FakeFile>;
  /** The items that the user has asked to delete, which may therefore disappear. */
  deletableItems: Set<string | FakeFile | undefined>;
  pickRandom<Item>(items: readonly Item[]): Item;
}

export function listRowIds({ app }: WalkState, tableName: string): string[] {
  return selectRows(app.phone.sqliteFile, `SELECT id FROM ${tableName} ORDER BY rowid`).map(
    ({ id }) => String(id),
  );
}

export function findClipFile({ app }: WalkState, clipId: string): FakeFile | undefined {
  const [row] = selectRows(app.phone.sqliteFile, 'SELECT fileName FROM recordings WHERE id = ?', [
    clipId,
  ]);
  return app.phone.disk.files.get(app.services.fileStore.getClipUri(String(row?.fileName)));
}
