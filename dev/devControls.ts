import { browserServices } from './browserServices';
import { addSampleClips } from './sampleData/clips';
import { addSampleSessions } from './sampleData/sessions';
import { simulator, type SimulatorState } from './simulator';

/** Exposed as `window.pegbox` for browser tests. The app shows added data after a reload. */
export const devControls = {
  simulate: (changes: Partial<SimulatorState>) => simulator.setState(changes),
  addSampleSessions: (sessionCount: number) => addSampleSessions(browserServices, sessionCount),
  addSampleClips: (clipCount: number) => addSampleClips(browserServices, clipCount),
};

declare global {
  interface Window {
    pegbox: typeof devControls;
  }
}
