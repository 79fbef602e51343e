import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { inRoot } from './run.js';

const NOT_A_SOURCE =
  /^(node_modules|dist|coverage|test|android|ios|\.expo|expo-env\.d\.ts)$|\.test\.|\.tsbuildinfo$/;

export function filesUnder(path, skip = NOT_A_SOURCE) {
  if (!statSync(inRoot(path)).isDirectory()) return [path];
  return readdirSync(inRoot(path))
    .filter((name) => !skip?.test(name))
    .sort()
    .flatMap((name) => filesUnder(`${path}/${name}`, skip));
}

/** Compares contents, since a checkout changes modification times without changing anything. */
export function freshness(stampPath, sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesUnder(source))) {
    hash.update(file).update(readFileSync(inRoot(file)));
  }
  const digest = hash.digest('hex');
  const stamp = inRoot(stampPath);
  return {
    isFresh: existsSync(stamp) && readFileSync(stamp, 'utf8') === digest,
    markFresh: () => writeFileSync(stamp, digest),
  };
}
