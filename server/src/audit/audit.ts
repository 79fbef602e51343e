import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { queryRows } from '../db/database';
import { photoFilePaths } from '../photos/files';
import { auditRules } from './rules';

const PHOTOS_PER_QUERY = 10_000;

interface Finding {
  rule: string;
  /** The rows that break it. */
  ids: string[];
}

type Store = Pick<Context, 'db'> & { config: Pick<Context['config'], 'photoDir'> };

async function imagesWithoutFiles(store: Store): Promise<string[]> {
  const missing: string[][] = [];
  let after: string | undefined = '';
  while (after !== undefined) {
    const photos: { path: string; ids: string[] }[] = await queryRows(
      store.db,
      sql`select path, json_agg(id) as ids from lot_images where path > ${after}
        group by path order by path limit ${PHOTOS_PER_QUERY}`,
    );
    const lost = photos.filter(({ path }) => !photoFilePaths(store, path).every(existsSync));
    missing.push(...lost.map(({ ids }) => ids));
    after = photos.at(-1)?.path;
  }
  return missing.flat();
}

/** Changes nothing. Each rule reads one snapshot, so it is safe beside a running market. */
export async function audit(store: Store): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const [rule, query] of Object.entries(auditRules)) {
    const rows = await queryRows<{ id: string | number }>(store.db, sql.raw(query));
    findings.push({ rule, ids: rows.map((row) => String(row.id)) });
  }
  findings.push({ rule: "a photo's files exist", ids: await imagesWithoutFiles(store) });
  return findings.filter((finding) => finding.ids.length > 0);
}
