import { createEchoFilter } from '@/lib/tuning/echoFilter';

/** Each element is 0.1 s of input. */
function filterLastPitch(frequenciesHz: (number | null)[]) {
  const filterPitch = createEchoFilter();
  return frequenciesHz.map((hz) => filterPitch(hz, 0.1)).at(-1);
}

test('does not add up separate echoes of one pitch', () => {
  expect(filterLastPitch([1175, 1175, null, 1175, 1175, null, 1175])).toBeNull();
});

test('does not add up consecutive echoes of different pitches', () => {
  expect(filterLastPitch([1175, 1175, 1567, 1567, 1175])).toBeNull();
});

test('keeps passing a confirmed note after a short dropout', () => {
  expect(filterLastPitch([660, 660, 660, 660, null, 660])).toBe(660);
});
