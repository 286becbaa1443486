/** Returns a generator of uniform numbers in [0, 1) that depends only on `seed` (Mulberry32). */
export function createRandom(seed: number): () => number {
  // Reading a global is slow in Jest's sandbox, so per-sample code holds Math's functions locally.
  const { imul } = Math;
  let state = seed | 0;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 0x1_0000_0000;
  };
}
