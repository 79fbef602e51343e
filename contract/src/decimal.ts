import type { Problem } from './problems';
import { tidyLine, toAsciiDigits } from './text';

export type Parsed = { ok: true; value: number } | { ok: false; problem: Problem };

const DECIMAL = /^([\d,]*)(?:\.(\d*))?$/;
const GROUPED = /^(\d+|\d{1,2}(,\d\d)*,\d{3}|\d{1,3}(,\d{3})+)?$/;

/** Reads a typed decimal as a whole count of its smallest unit, without going through a float. */
export function parseScaled(typed: string, decimals: number): Parsed {
  const text = toAsciiDigits(tidyLine(typed)).replace(/, /g, ',');
  if (text === '') return { ok: false, problem: 'required' };
  const [, whole = '', fraction = ''] = DECIMAL.exec(text) ?? [];
  if (whole + fraction === '') return { ok: false, problem: 'not_a_number' };
  // `410,50` could be ₹410.50 or ₹41,050.
  if (!GROUPED.test(whole)) return { ok: false, problem: 'misplaced_comma' };
  if (fraction.length > decimals) {
    return { ok: false, problem: decimals === 0 ? 'not_whole' : 'too_many_decimals' };
  }
  const value = Number(whole.replace(/,/g, '') + fraction.padEnd(decimals, '0'));
  return Number.isSafeInteger(value) ? { ok: true, value } : { ok: false, problem: 'too_long' };
}

export function parseCount(typed: string): Parsed {
  return parseScaled(typed, 0);
}

export function parseKg(typed: string): Parsed {
  const grams = parseScaled(typed.replace(/(kgs?\.?|किलो|किग्रा)\s*$/i, ''), 3);
  return grams.ok ? { ok: true, value: grams.value / 1000 } : grams;
}

/** Indian grouping, `11,23,000`. Hermes's Intl differs by OS, so it is not used. */
export function formatNumber(value: number): string {
  return String(value).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ','));
}
