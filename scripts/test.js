// Usage: node scripts/test.js <suite>...   Runs each suite, then prints what they counted.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { buildAll, ensureDependencies } from './lib/build.js';
import { inRoot, npm } from './lib/run.js';

const REPORTS_DIR = inRoot('node_modules/.cache/test-reports');

const vitest = (mode) => (report) => [
  ...['exec', '--', 'vitest', 'run', '--mode', mode],
  ...['--reporter=default', '--reporter=json', `--outputFile=${report}`],
];
const jest = (report) => ['test', '--workspace=mobile', '--', '--json', `--outputFile=${report}`];

const SUITES = {
  server: { title: 'Contract and server, on PGlite', command: vitest('test') },
  app: { title: 'App components and logic', command: jest },
  postgres: { title: 'Server, on PostgreSQL', command: vitest('postgres') },
  journeys: { title: 'Browser journeys', command: vitest('e2e'), before: buildAll },
  bundles: {
    title: 'Android and iOS bundles',
    command: () => ['run', 'export:native', '--workspace=mobile'],
  },
  package: { title: 'Installed package', command: vitest('package'), before: buildAll },
};

async function runSuite(name) {
  const { title, command, before = ensureDependencies } = SUITES[name];
  await before();
  console.log(`\n▸ ${title}`);
  const reportPath = `${REPORTS_DIR}/${name}.json`;
  mkdirSync(REPORTS_DIR, { recursive: true });
  rmSync(reportPath, { force: true });

  const startedMs = Date.now();
  const ok = await npm(command(reportPath));
  const report = existsSync(reportPath) ? JSON.parse(readFileSync(reportPath, 'utf8')) : {};
  return {
    title,
    ok,
    seconds: Math.round((Date.now() - startedMs) / 1000),
    passed: report.numPassedTests ?? 0,
    failed: report.numFailedTests ?? 0,
    skipped: report.numPendingTests ?? 0,
  };
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const unknown = names.find((name) => !Object.hasOwn(SUITES, name));
if (unknown) {
  console.error(`No suite is named "${unknown}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(1);
}

const results = [];
for (const name of names) results.push(await runSuite(name));

console.log();
for (const { title, ok, seconds, passed, failed } of results) {
  const counts = passed + failed > 0 ? `${passed} of ${passed + failed} tests, ` : '';
  console.log(`${ok ? '✓' : '✗ FAILED:'} ${title} (${counts}${seconds} s)`);
}
const total = (count) => results.reduce((sum, result) => sum + result[count], 0);
console.log(`${total('passed')} passed, ${total('failed')} failed, ${total('skipped')} skipped`);
process.exitCode = results.every((result) => result.ok) ? 0 : 1;
