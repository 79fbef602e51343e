import { resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

export const text = z.string('is not set');

export const wholeNumber = (min: number, max: number) =>
  text
    .refine(
      (value) => /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);

export const oneOf = <const Values extends readonly [string, ...string[]]>(values: Values) =>
  text.toLowerCase().pipe(z.enum(values, `must be one of: ${values.join(', ')}`));

export const address = (...schemes: string[]) =>
  text.refine(
    (value) => URL.canParse(value) && schemes.includes(new URL(value).protocol.slice(0, -1)),
    `must be an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`,
  );

export const webAddress = address('https', 'http');
export const databaseAddress = address('postgres', 'postgresql');
export const folder = text.transform((path) => resolve(path));
export const port = wholeNumber(0, 65_535);
export const logLevel = oneOf(['debug', 'info', 'warn', 'error', 'silent']);

/** What both run modes read. */
export const sharedSettings = {
  PORT: port.default(4000),
  DATA_DIR: folder.prefault('data'),
  LOT_SECONDS: wholeNumber(1, 86_400).default(120),
  EXTENSION_SECONDS: wholeNumber(1, 3600).default(15),
};

/** Names every faulty setting at once, and never repeats a value, which may be a secret. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema, env: Environment) {
  const given = Object.entries(env)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('')} ${message}`);
  throw new StartupError(['These settings need attention:', ...faults].join('\n'));
}
