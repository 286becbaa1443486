import { listIntegers } from '@/lib/numbers';
import { createFakePhone } from '@test/support/fakePhone';
import { launchStores } from '@test/support/launchStores';
import { createRandom } from '@test/support/signals/random';
import { listActions } from './actions';
import { listStoredItems, listViolatedInvariants } from './invariants';
import type { WalkState } from './walkState';

const STEPS_PER_SEED = 1000;
const SEED_COUNT = Number(process.env.RANDOM_WALK_STEPS ?? 4000) / STEPS_PER_SEED;

/** Starts up to three actions a few microtasks apart, so that they overlap. Returns their names. */
async function runStep(state: WalkState): Promise<string[]> {
  const { pickRandom } = state;
  const actionNames = [];
  for (let actionCount = pickRandom([1, 1, 2, 3]); actionCount > 0; actionCount--) {
    const [name, runAction] = pickRandom(Object.entries(listActions(state)));
    actionNames.push(name);
    runAction();
    for (let tickCount = pickRandom([0, 2, 7, 15, 30]); tickCount > 0; tickCount--)
      await Promise.resolve();
  }
  await jest.advanceTimersByTimeAsync(pickRandom([100, 100, 400, 1500]));

  if (state.app.process.isKilled()) {
    state.app = await launchStores(state.app.phone);
    state.isTunerFocused = false;
    await jest.advanceTimersByTimeAsync(0);
    actionNames.push('relaunch');
  }
  return actionNames;
}

test.each(listIntegers({ min: 1, max: SEED_COUNT }))(
  'keeps every invariant on the random walk with seed %d',
  async (seed) => {
    const getRandom = createRandom(seed);
    const state: WalkState = {
      app: await launchStores(
        await createFakePhone({ platform: seed % 2 === 0 ? 'android' : 'ios' }),
      ),
      isTunerFocused: false,
      savedItems: new Set(),
      deletableItems: new Set(),
      pickRandom: (items) => items[Math.floor(getRandom() * items.length)],
    };
    const steps: string[] = [];

    while (steps.length < STEPS_PER_SEED) {
      steps.push((await runStep(state)).join(' + '));
      const failures = listViolatedInvariants(state).map((invariant) => ({
        invariant,
        stepCount: steps.length,
        lastSteps: steps.slice(-12),
      }));
      expect(failures).toEqual([]);
      listStoredItems(state).forEach((item) => state.savedItems.add(item));
    }
  },
);
