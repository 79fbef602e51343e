import { z } from 'zod';
import type { Parsed } from './decimal';
import { isGstin } from './gstin';
import { limits } from './limits';
import { flag } from './problems';
import { fruitSpelling, tidyLine, toAsciiDigits } from './text';

const inThisCentury = (text: string) => text.startsWith('20');

export const uuid = z.uuid().toLowerCase();
export const idParams = z.object({ id: uuid });
export const instant = z.iso.datetime({ offset: true }).refine(inThisCentury);
/** A calendar day in IST, `2027-01-06`. */
export const day = z.iso.date().refine(inThisCentury);

export const pricePaise = z.int().min(1).max(limits.pricePerCratePaise);
export const amountPaise = z.int().min(1).max(limits.amountPaise);

// PostgreSQL cannot store NUL, and half a surrogate pair is not text.
const printable = z
  .string()
  .refine((text) => !/[^\P{Cc}\t\n\r]|\p{Cs}/u.test(text), flag('unprintable'));

export const searchText = printable.overwrite(tidyLine).max(limits.nameLength);
export const nameText = searchText.min(1);
export const noteText = printable.trim().max(limits.noteLength);
export const fruitName = nameText.overwrite(fruitSpelling);

export const gstNumber = searchText
  .overwrite((text) => toAsciiDigits(text).replace(/[ -]/g, '').toUpperCase())
  .refine((text) => text === '' || isGstin(text), flag('bad_gstin'));

/** An optional text field: blank means null, and absent stays absent. */
export function blankable(text: z.ZodString) {
  return text
    .nullable()
    .transform((value) => value || null)
    .optional();
}

/** A form's text field that feeds a number field of the API, so its rules are declared once. */
export function typed<Field extends z.ZodType<unknown, number>>(
  parse: (text: string) => Parsed,
  field: Field,
) {
  return z
    .string()
    .transform((text, context) => {
      const parsed = parse(text);
      if (parsed.ok) return parsed.value;
      context.issues.push({ code: 'custom', input: text, ...flag(parsed.problem) });
      return z.NEVER;
    })
    .pipe(field as z.ZodType<z.output<Field>, number>);
}

/** Several values in one query parameter: `?grade=A,B`. */
export function commaList<Item extends z.ZodType<unknown, string>>(item: Item, most = 50) {
  return z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(item as z.ZodType<z.output<Item>, string>).max(most));
}

export const pageQuery = z.object({
  cursor: z.string().max(limits.cursorLength).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(limits.pageSize)
    .default(limits.defaultPageSize),
});
export type PageQuery = z.output<typeof pageQuery>;

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const done = z.object({});

/** Every refusal. Some codes add fields, such as `minimumPaise`. */
export const errorReply = z.looseObject({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
export type ErrorReply = z.output<typeof errorReply>;
