import { expect, test } from 'vitest';
import { z } from 'zod';
import {
  describeProblemInEnglish,
  fruitName,
  gstNumber,
  nameText,
  parseRupees,
  pricePaise,
  typed,
} from '.';

const problem = (schema, input) =>
  schema.safeParse(input, { error: describeProblemInEnglish }).error?.issues[0].message;

test('a GST number passes by its checksum, however it is typed', () => {
  expect(gstNumber.parse(' 27zzzcz9999z1zj ')).toBe('27ZZZCZ9999Z1ZJ');
  expect(gstNumber.parse('07 ZZZFZ1234A 1ZY')).toBe('07ZZZFZ1234A1ZY');
  expect(problem(gstNumber, '27ZZZCZ9999Z1ZK')).toMatch(/not a valid GST number/);
});

test('a fruit has one spelling', () => {
  const spellings = ['custard apple', ' Custard  Apple ', 'CUSTARD APPLE'].map((name) =>
    fruitName.parse(name),
  );
  expect(new Set(spellings)).toEqual(new Set(['Custard Apple']));
});

test('names keep any script and refuse what cannot be stored', () => {
  expect(nameText.parse(' शर्मा\nFruits 🍎')).toBe('शर्मा Fruits 🍎');
  expect(problem(nameText, '   ')).toBe('is required');
  expect(problem(nameText, 'a\0b')).toMatch(/cannot be printed/);
  expect(problem(nameText, 'a\ud800')).toMatch(/cannot be printed/);
});

test('a typed amount meets the rules of the field that it feeds', () => {
  const form = z.object({ pricePaise: typed(parseRupees, pricePaise) });
  expect(form.parse({ pricePaise: 'Rs 410' })).toEqual({ pricePaise: 41000 });
  expect(problem(form, { pricePaise: '0' })).toBe('must be at least ₹0.01');
  expect(problem(form, { pricePaise: '1.234' })).toBe('has too many decimal places');
});
