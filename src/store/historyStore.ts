import { Mutex } from 'async-mutex';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import type { SessionPage } from '@/db/sessionQueries';
import {
  createEmptyWeek,
  listLastSevenDays,
  summarizeWeek,
  type WeekTotals,
} from '@/lib/history/days';
import { selectRecentLabels } from '@/lib/history/labels';
import {
  type PracticeSession,
  type SessionDraft,
  sessionDraftSchema,
} from '@/lib/history/sessions';
import type { StoreContext } from './context';

/** `sessions` holds the pages loaded so far. The list and the count load when a screen asks. */
export interface HistoryState extends SessionPage {
  listStatus: 'loading' | 'loaded' | 'failed';
  week: WeekTotals;
  recentLabels: string[];
  sessionCount: number | null;
  /** The session that the timer saved last, until the user closes its summary. */
  summarySession: PracticeSession | null;
  loadFirstPage: () => Promise<void>;
  loadNextPage: () => Promise<void>;
  loadWeek: () => Promise<void>;
  loadRecentLabels: () => Promise<void>;
  loadSessionCount: () => Promise<void>;
  /** Called after the timer has written `session` to the database. */
  showSavedSession: (session: PracticeSession) => Promise<void>;
  closeSummary: () => void;
  updateSession: (id: string, draft: SessionDraft) => Promise<boolean>;
  deleteSession: (id: string) => Promise<boolean>;
  deleteAllSessions: () => Promise<boolean>;
}

const PAGE_SIZE = 50;
const LABEL_LOOKBACK_SESSION_COUNT = 200;
const LOAD_FAILURE_MESSAGE = 'Couldn’t load your sessions.';

export function createHistoryStore({ repository, tryOperation }: StoreContext) {
  const queries = repository.sessions;
  // Serializes the list's operations, so that a page is not appended twice or after a deletion.
  const listMutex = new Mutex();

  function tryListOperation(failureMessage: string, operation: () => Promise<void>) {
    return tryOperation(failureMessage, () => listMutex.runExclusive(operation));
  }

  return createStore<HistoryState>((set, get) => {
    async function loadNewestSessions(sessionCount: number): Promise<void> {
      const isLoaded = await tryListOperation(LOAD_FAILURE_MESSAGE, async () => {
        set({ ...(await queries.listPage(sessionCount)), listStatus: 'loaded' });
      });
      if (!isLoaded) set({ listStatus: 'failed' });
    }

    async function reloadAggregates(): Promise<void> {
      const { loadWeek, loadRecentLabels, loadSessionCount } = get();
      await Promise.all([loadWeek(), loadRecentLabels(), loadSessionCount()]);
    }

    async function changeSessions(failureMessage: string, operation: () => Promise<void>) {
      const isChanged = await tryListOperation(failureMessage, operation);
      if (isChanged) await reloadAggregates();
      return isChanged;
    }

    return {
      sessions: [],
      nextCursor: null,
      listStatus: 'loading',
      week: createEmptyWeek(Date.now()),
      recentLabels: [],
      sessionCount: null,
      summarySession: null,

      loadFirstPage: () => loadNewestSessions(PAGE_SIZE),

      async loadNextPage() {
        await tryListOperation(LOAD_FAILURE_MESSAGE, async () => {
          const { sessions, nextCursor } = get();
          if (!nextCursor) return;
          const page = await queries.listPage(PAGE_SIZE, nextCursor);
          set({ sessions: [...sessions, ...page.sessions], nextCursor: page.nextCursor });
        });
      },

      async loadWeek() {
        await tryOperation(LOAD_FAILURE_MESSAGE, async () => {
          set({ week: summarizeWeek(await queries.listDayTotals(listLastSevenDays(Date.now()))) });
        });
      },

      async loadRecentLabels() {
        await tryOperation(LOAD_FAILURE_MESSAGE, async () => {
          const labels = await queries.listNewestLabels(LABEL_LOOKBACK_SESSION_COUNT);
          set({ recentLabels: selectRecentLabels(labels) });
        });
      },

      async loadSessionCount() {
        await tryOperation(LOAD_FAILURE_MESSAGE, async () => {
          set({ sessionCount: await queries.countAll() });
        });
      },

      async showSavedSession(session) {
        // The loaded range is kept, so that an open list keeps its scroll position.
        const sessionCount = Math.max(PAGE_SIZE, get().sessions.length + 1);
        set({ summarySession: session });
        await Promise.all([reloadAggregates(), loadNewestSessions(sessionCount)]);
      },

      closeSummary: () => set({ summarySession: null }),

      updateSession: (id, draft) =>
        changeSessions('Couldn’t save your changes.', async () => {
          const text = v.parse(sessionDraftSchema, draft);
          await queries.updateText(id, text);
          const applyText = (session: PracticeSession) =>
            session.id === id ? { ...session, ...text } : session;
          set(({ sessions, summarySession }) => ({
            sessions: sessions.map(applyText),
            summarySession: summarySession && applyText(summarySession),
          }));
        }),

      deleteSession: (id) =>
        changeSessions('Couldn’t delete the session.', async () => {
          await queries.delete(id);
          set(({ sessions, summarySession }) => ({
            sessions: sessions.filter((session) => session.id !== id),
            summarySession: summarySession?.id === id ? null : summarySession,
          }));
        }),

      deleteAllSessions: () =>
        changeSessions('Couldn’t delete the sessions.', async () => {
          await queries.deleteAll();
          set({ sessions: [], nextCursor: null, summarySession: null });
        }),
    };
  });
}
