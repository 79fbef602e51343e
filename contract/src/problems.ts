import type { z } from 'zod';
import { formatNumber } from './decimal';
import { formatRupees } from './money';
import { fillTemplate } from './text';

/** What can be wrong with one input field, in English. The app translates by key. */
export const problemTexts = {
  required: 'is required',
  invalid: 'is not valid',
  not_a_number: 'must be a number',
  not_whole: 'must be a whole number',
  misplaced_comma: 'has a comma out of place; use a full stop for decimals',
  too_many_decimals: 'has too many decimal places',
  too_long: 'is too long',
  below_minimum: 'must be at least {{limit}}',
  above_maximum: 'must be at most {{limit}}',
  too_many_characters: 'must be at most {{limit}} characters',
  too_many_items: 'can hold at most {{limit}} items',
  not_a_choice: 'must be one of {{limit}}',
  unprintable: 'holds a character that cannot be printed',
  bad_gstin: 'is not a valid GST number; check it for a typing mistake',
  bad_identifier: 'must be an Indian mobile number or an e-mail address',
  bad_code: 'must be the six digits that we sent',
  bad_range: 'must not be before the start date',
} as const;

export type Problem = keyof typeof problemTexts;

/** Options for `refine` that name the problem. */
export function flag(problem: Problem) {
  return { params: { problem } };
}

export function problemOf(issue: z.core.$ZodRawIssue): { problem: Problem; limit: string } {
  const isMoney = String(issue.path?.at(-1)).endsWith('Paise');
  const amount = (bound: number | bigint) => (isMoney ? formatRupees : formatNumber)(Number(bound));
  const found = (problem: Problem, limit = '') => ({ problem, limit });
  if (issue.code === 'custom') return found((issue.params?.problem as Problem) ?? 'invalid');
  if (issue.input === undefined || issue.input === null) return found('required');
  switch (issue.code) {
    case 'too_small':
      return typeof issue.input === 'number'
        ? found('below_minimum', amount(issue.minimum))
        : found('required');
    case 'too_big':
      if (typeof issue.input === 'number') return found('above_maximum', amount(issue.maximum));
      return found(
        issue.origin === 'string' ? 'too_many_characters' : 'too_many_items',
        amount(issue.maximum),
      );
    case 'invalid_value':
      return found('not_a_choice', issue.values.join(', '));
    case 'invalid_type':
      if (issue.expected === 'int') return found('not_whole');
      return found(issue.expected === 'number' ? 'not_a_number' : 'invalid');
    default:
      return found('invalid');
  }
}

/** For `z.config({ customError })`. */
export function describeProblemInEnglish(issue: z.core.$ZodRawIssue): string {
  const { problem, limit } = problemOf(issue);
  return fillTemplate(problemTexts[problem], { limit });
}
