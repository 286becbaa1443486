import { convertDbToPower, MIN_PITCH_HZ } from './range';

export const MAX_PARTIAL_COUNT = 64;
const MIN_PEAK_SNR_DB = 7;
const DYNAMIC_RANGE_DB = 45;

export type Partials = { count: number; readonly hz: Float64Array; readonly power: Float64Array };

export function createPartials(): Partials {
  return {
    count: 0,
    hz: new Float64Array(MAX_PARTIAL_COUNT),
    power: new Float64Array(MAX_PARTIAL_COUNT),
  };
}

export function sumPower({ count, power }: Partials): number {
  let sum = 0;
  for (let index = 0; index < count; index++) sum += power[index];
  return sum;
}

export function findPartials(
  spectrum: Float64Array,
  noise: Float64Array,
  binWidthHz: number,
  isSustained: (hz: number, power: number) => boolean,
  partials: Partials,
): void {
  const minSnr = convertDbToPower(MIN_PEAK_SNR_DB);
  const range = convertDbToPower(-DYNAMIC_RANGE_DB);
  let minPower = 1e-12;
  partials.count = 0;
  const endBin = spectrum.length - 1;
  for (let bin = Math.floor(MIN_PITCH_HZ / binWidthHz); bin < endBin; bin++) {
    const power = spectrum[bin];
    if (power <= minPower || power <= minSnr * noise[bin]) continue;
    if (power <= spectrum[bin - 1] || power < spectrum[bin + 1]) continue;
    const below = Math.log(spectrum[bin - 1] / power + 1e-9);
    const above = Math.log(spectrum[bin + 1] / power + 1e-9);
    const offset = (0.5 * (below - above)) / (below + above);
    const hz = (bin + offset) * binWidthHz;
    if (!isSustained(hz, power)) continue;
    partials.hz[partials.count] = hz;
    partials.power[partials.count] = power * Math.exp(1.3 * offset * offset) - minSnr * noise[bin];
    minPower = Math.max(minPower, range * power);
    if (++partials.count === MAX_PARTIAL_COUNT) return;
  }
}
