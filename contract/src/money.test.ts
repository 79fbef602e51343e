import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatRupees, invoiceFor, paisePerKg, parseCount, parseKg, parseRupees } from '.';

describe('typed amounts', () => {
  test.each([
    ['410', 41000],
    ['410.5', 41050],
    ['410.', 41000],
    ['.5', 50],
    ['₹ 1,23,456.00', 12345600],
    ['123,456', 12345600],
    ['Rs. 410/-', 41000],
    ['rs410', 41000],
    ['410 Rs', 41000],
    ['४१०.५०', 41050],
    ['\u00a0410\u200e ', 41000],
    ['1.15', 115],
  ])('%s is %i paise', (typed, value) => {
    expect(parseRupees(typed)).toEqual({ ok: true, value });
  });

  test.each([
    ['410.555', 'too_many_decimals'],
    ['410,50', 'misplaced_comma'],
    ['', 'required'],
    ['-5', 'not_a_number'],
    ['1e3', 'not_a_number'],
    ['4 10', 'not_a_number'],
    ['9'.repeat(20), 'too_long'],
  ])('%s is refused as %s', (typed, problem) => {
    expect(parseRupees(typed)).toEqual({ ok: false, problem });
  });

  test('weights take a unit and counts take no fraction', () => {
    expect(parseKg('1,000.5 kg')).toEqual({ ok: true, value: 1000.5 });
    expect(parseCount('५०')).toEqual({ ok: true, value: 50 });
    expect(parseCount('2.5')).toEqual({ ok: false, problem: 'not_whole' });
  });

  test('every shown amount reads back unchanged', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), (paise) => {
        expect(parseRupees(formatRupees(paise))).toEqual({ ok: true, value: paise });
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [0, '₹0.00'],
  [5, '₹0.05'],
  [40000, '₹400.00'],
  [2070500, '₹20,705.00'],
  [112300000, '₹11,23,000.00'],
  [-100000000000, '-₹1,00,00,00,000.00'],
])('%i paise shows as %s', (paise, text) => {
  expect(formatRupees(paise)).toBe(text);
});

test('the fee is 1%, rounded half up', () => {
  expect(invoiceFor(41000, 50)).toEqual({
    amountPaise: 2050000,
    feePaise: 20500,
    totalPaise: 2070500,
  });
  expect([149, 150].map((price) => invoiceFor(price, 1).feePaise)).toEqual([1, 2]);
});

test('the price per kg rounds half up', () => {
  expect([paisePerKg(2050000, 1000), paisePerKg(5, 2), paisePerKg(100, 0.3)]).toEqual([
    2050, 3, 333,
  ]);
});
