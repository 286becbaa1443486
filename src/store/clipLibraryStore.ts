import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { CLIP_PAGE_SIZE } from '@/constants/recorder';
import type { ClipCursor } from '@/db/recordingQueries';
import {
  addToTotals,
  type Clip,
  type ClipFile,
  clipNameSchema,
  type ClipTotals,
  mergeClips,
  subtractFromTotals,
} from '@/lib/recorder/clips';
import { formatCount } from '@/lib/text';
import { deleteClipFiles, storeTakeFile, type Take } from './clips/clipFiles';
import { recoverOrphans, scanClipStorage } from './clips/recovery';
import type { StoreContext } from './context';

export interface ClipLibraryState {
  status: 'loading' | 'ready' | 'failed';
  /** The pages loaded so far, newest clip first. */
  clips: Clip[];
  /** Of all clips, loaded or not. */
  totals: ClipTotals;
  missingFileNames: ReadonlySet<string>;
  loadFirstPage: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  /** Resolves when the launch has listed the files of earlier processes. */
  waitForStorageScan: () => Promise<void>;
  /** Rejects on failure. The file then remains, and the next launch recovers it. */
  addTake: (take: Take) => Promise<void>;
  renameClip: (id: string, name: string) => Promise<boolean>;
  toggleLoop: (id: string) => Promise<boolean>;
  deleteClip: (id: string) => Promise<boolean>;
  deleteAllClips: () => Promise<boolean>;
  markFilesMissing: (fileNames: string[]) => void;
}

export function createClipLibraryStore(context: StoreContext) {
  const { services, notifier, tryOperation } = context;
  const { recordings } = context.repository;
  // Makes each change to files, rows and state one step, so that a rename cannot undo a deletion.
  const mutex = new Mutex();
  let nextPageCursor: ClipCursor | undefined;

  const store = createStore<ClipLibraryState>((set, get) => {
    function updateClip(id: string, getChanges: (clip: Clip) => Partial<Clip>): Promise<void> {
      return mutex.runExclusive(async () => {
        const clip = await recordings.get(id);
        if (!clip) throw new Error(`No recording has the id ${id}.`);
        const updatedClip = { ...clip, ...getChanges(clip) };
        await recordings.put(updatedClip);
        set({ clips: mergeClips(get().clips, [updatedClip]) });
      });
    }

    async function deleteRows(deletedFiles: ClipFile[]): Promise<void> {
      const fileNames = new Set(deletedFiles.map(({ fileName }) => fileName));
      try {
        await recordings.deleteByFileNames([...fileNames]);
      } catch (error) {
        get().markFilesMissing([...fileNames]);
        throw error;
      }
      set(({ clips, totals }) => ({
        clips: clips.filter(({ fileName }) => !fileNames.has(fileName)),
        totals: deletedFiles.reduce(subtractFromTotals, totals),
      }));
    }

    /** Files are deleted first: one that outlived its row would be recovered at the next launch. */
    async function deleteClips(listFiles: () => Promise<ClipFile[]>): Promise<boolean> {
      let keptCount = 0;
      const hasCompleted = await tryOperation('Couldn’t finish deleting. Try again.', () =>
        mutex.runExclusive(async () => {
          const files = await listFiles();
          const deletedFiles = await deleteClipFiles(services, files);
          await deleteRows(deletedFiles);
          keptCount = files.length - deletedFiles.length;
        }),
      );
      if (keptCount > 0) {
        notifier.showError(`Couldn’t delete ${formatCount(keptCount, 'clip')}. Try again.`);
      }
      // An empty list cannot be scrolled to load the clips that remain.
      if (get().clips.length === 0) await get().loadNextPage();
      return hasCompleted && keptCount === 0;
    }

    return {
      status: 'loading',
      clips: [],
      totals: { clipCount: 0, sizeBytes: 0 },
      missingFileNames: new Set(),

      loadFirstPage: () =>
        mutex.runExclusive(async () => {
          try {
            const clips = await recordings.listPage(CLIP_PAGE_SIZE);
            const totals = await recordings.getTotals();
            nextPageCursor = clips.at(-1);
            set({ status: 'ready', clips, totals });
          } catch (error) {
            services.logError(error);
            set({ status: 'failed' });
          }
        }),

      async loadNextPage() {
        await tryOperation('Couldn’t load older clips.', () =>
          mutex.runExclusive(async () => {
            if (!nextPageCursor) return;
            const page = await recordings.listPage(CLIP_PAGE_SIZE, nextPageCursor);
            nextPageCursor = page.at(-1);
            if (page.length > 0) set({ clips: mergeClips(get().clips, page) });
          }),
        );
      },

      waitForStorageScan: () => storageScan,

      addTake: (take) =>
        mutex.runExclusive(async () => {
          const clip = await storeTakeFile(services.fileStore, take);
          await recordings.put(clip);
          set({ clips: mergeClips(get().clips, [clip]), totals: addToTotals(get().totals, clip) });
        }),

      renameClip: (id, name) =>
        tryOperation('Couldn’t rename the clip.', () =>
          updateClip(id, () => ({ name: v.parse(clipNameSchema, name) })),
        ),

      toggleLoop: (id) =>
        tryOperation('Couldn’t save that change.', () =>
          updateClip(id, ({ loop }) => ({ loop: !loop })),
        ),

      deleteClip: (id) =>
        deleteClips(async () => {
          const clip = await recordings.get(id);
          return clip ? [clip] : [];
        }),

      deleteAllClips: () => deleteClips(recordings.listFiles),

      markFilesMissing: (fileNames) =>
        set({ missingFileNames: new Set([...get().missingFileNames, ...fileNames]) }),
    };
  });

  async function scanStorage(): Promise<void> {
    const { addTake, markFilesMissing } = store.getState();
    const { missingFileNames, orphanUris } = await scanClipStorage(context);
    markFilesMissing(missingFileNames);
    // Not awaited, because a slow decoder must not delay a new take or its save.
    void recoverOrphans(context, orphanUris, addTake);
  }

  void store.getState().loadFirstPage();
  const storageScan: Promise<void> = mutex.runExclusive(scanStorage).catch(services.logError);
  return store;
}
