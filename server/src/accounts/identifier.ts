import { problemTexts, tidyLine, toAsciiDigits } from '@fruit-auction/contract';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { Refusal } from '../http/errors';

/** The one spelling of what a user signs in with. `kind` names its column in `users`. */
export interface Identifier {
  kind: 'phone' | 'email';
  value: string;
}

function readEmail(text: string): string | undefined {
  return z.email().safeParse(text.toLowerCase()).data;
}

function readMobile(text: string): string | undefined {
  const digits = toAsciiDigits(text).replace(/[ ().\p{Pd}]/gu, '');
  const number = /^\+?\d+$/.test(digits) ? parsePhoneNumberFromString(digits, 'IN') : undefined;
  return number?.country === 'IN' && number.isValid() ? number.number : undefined;
}

export function readIdentifier(typed: string): Identifier {
  const text = tidyLine(typed);
  const kind = text.includes('@') ? 'email' : 'phone';
  const value = kind === 'email' ? readEmail(text) : readMobile(text);
  if (value) return { kind, value };
  throw new Refusal(400, 'bad_identifier', `identifier ${problemTexts.bad_identifier}`, {
    field: 'identifier',
  });
}
