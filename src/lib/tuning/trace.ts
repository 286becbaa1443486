import { NEEDLE_RANGE_CENTS } from '@/constants/tuner';
import { clampToRange } from '../numbers';
import type { Reading } from './reading';

interface TracePoint {
  timeSec: number;
  cents: number;
  startsNote: boolean;
}

/** The recent readings, unsmoothed so that vibrato shows at any smoothing setting. */
export interface Trace {
  endTimeSec: number;
  points: TracePoint[];
}

export const TRACE_DURATION_SEC = 6;
export const EMPTY_TRACE: Trace = { endTimeSec: 0, points: [] };

export function advanceTrace(trace: Trace, reading: Reading | null, elapsedSec: number): Trace {
  const endTimeSec = trace.endTimeSec + elapsedSec;
  const points = trace.points.filter(({ timeSec }) => endTimeSec - timeSec <= TRACE_DURATION_SEC);
  if (reading) {
    points.push({
      timeSec: endTimeSec,
      cents: clampToRange(100 * (reading.rawPitch - reading.targetMidi), NEEDLE_RANGE_CENTS),
      startsNote: reading.noteDurationSec === 0,
    });
  }
  return points.length === 0 ? EMPTY_TRACE : { endTimeSec, points };
}

/** SVG path data with the newest point at the right edge, sharp above the middle and flat below. */
export function buildTracePath(
  { endTimeSec, points }: Trace,
  width: number,
  height: number,
): string {
  let path = '';
  points.forEach(({ timeSec, cents, startsNote }, index) => {
    const x = width * (1 - (endTimeSec - timeSec) / TRACE_DURATION_SEC);
    const y = (height / 2) * (1 - cents / NEEDLE_RANGE_CENTS.max);
    path += `${startsNote || index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return path;
}
