import { addPeak, createPartials, type Partials } from '@/lib/pitch/partials';
import { createStiffnessEstimator, removeStretch } from '@/lib/pitch/stiffness';

const FUNDAMENTAL_HZ = 30;
const INHARMONICITY = 5e-4;
const STIFFNESS = INHARMONICITY / FUNDAMENTAL_HZ ** 2;
const PARTIAL_NUMBERS = [3, 4, 5, 6, 7, 10, 11, 12, 13, 14, 15, 19, 20, 21, 22];

function createStringPartials(numbers: number[], inharmonicity: number): Partials {
  const partials = createPartials(numbers.length);
  for (const number of numbers) {
    addPeak(partials, number * FUNDAMENTAL_HZ * Math.sqrt(1 + inharmonicity * number ** 2), 1, 0);
  }
  partials.notePower.set(partials.power);
  return partials;
}

test('stiffness is estimated within 5% from a series with gaps', () => {
  const partials = createStringPartials(PARTIAL_NUMBERS, INHARMONICITY);

  expect(createStiffnessEstimator()(partials) / STIFFNESS).toBeCloseTo(1, 1);
});

test('too few partials give a stiffness of 0', () => {
  expect(createStiffnessEstimator()(createStringPartials([3, 4, 5], INHARMONICITY))).toBe(0);
});

test('removing the stretch leaves exact harmonics', () => {
  const partials = createStringPartials(PARTIAL_NUMBERS, INHARMONICITY);

  removeStretch(partials, STIFFNESS);

  expect([...partials.unstretchedHz]).toEqual(
    PARTIAL_NUMBERS.map((number) => expect.closeTo(number * FUNDAMENTAL_HZ, 6)),
  );
});
