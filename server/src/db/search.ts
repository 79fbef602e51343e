import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** True where every typed word occurs in the lower-case text. No character is a wildcard. */
export function holdsWords(text: SQLWrapper, words: string): SQL | undefined {
  const distinct = [...new Set(words.split(' '))].filter(Boolean);
  return and(...distinct.map((word) => sql`strpos(${text}, lower(${word})) > 0`));
}
