import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearestPayablePaise, refusePayment } from './payments';

test.each([
  [100_00, 20_705_00, undefined],
  [20_705_00, 20_705_00, undefined],
  [99_99, 20_705_00, 'minimum ₹100.00'],
  [20_705_01, 20_705_00, 'maximum ₹20,705.00, the outstanding balance'],
  [45_50, 45_50, undefined],
  [45_00, 45_50, 'minimum ₹45.50'],
  [100_00, 45_50, 'maximum ₹45.50, the outstanding balance'],
  [40, 40, undefined],
  [1_00, 40, undefined],
  [100_00, 0, 'nothing is outstanding'],
  [100_00, -500_00, 'nothing is outstanding'],
])('paying %i paise of %i: %s', (paise, outstandingPaise, message) => {
  expect(refusePayment(paise, outstandingPaise)?.message).toBe(message);
});

test('a suggested amount can always be paid, and is the wanted one where that can', () => {
  const paise = fc.oneof(fc.integer({ min: 1, max: 200_00 }), fc.integer({ min: 1 }));
  fc.assert(
    fc.property(paise, paise, (wanted, outstanding) => {
      const suggested = nearestPayablePaise(wanted, outstanding);
      expect(refusePayment(suggested, outstanding)).toBeUndefined();
      expect(suggested === wanted).toBe(!refusePayment(wanted, outstanding));
    }),
    { seed: 1 },
  );
});
