/** Two decimals below 100 Hz, where 0.1 Hz is two cents or more. */
export function formatReadoutHz(hz: number): string {
  return hz.toFixed(hz < 100 ? 2 : 1);
}

/** Whole cents, or tenths where rounding would show an out-of-tune reading as within tolerance. */
export function roundCentsMagnitude(cents: number, toleranceCents: number): number {
  const magnitude = Math.abs(cents);
  const roundsIntoTolerance = magnitude > toleranceCents && Math.round(magnitude) <= toleranceCents;
  return roundsIntoTolerance ? Math.ceil(magnitude * 10) / 10 : Math.round(magnitude);
}

export function formatCents(cents: number, toleranceCents: number): string {
  const magnitude = roundCentsMagnitude(cents, toleranceCents);
  if (magnitude === 0) return '0';
  return `${cents > 0 ? '+' : '−'}${magnitude}`;
}
