// `fruit-auction` from a checkout: installs and builds what the command needs, then runs it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ensureDependencies, ensureServerBundle, ensureWebBuild, webBuild } from './lib/build.js';
import { inRoot } from './lib/run.js';

const CLI = inRoot('server/dist/cli.js');
const command = process.argv[2];

/** Shortens the first start. If it fails, the start itself tries again and says why. */
const seedDemo = () =>
  once(spawn(process.execPath, [CLI, 'demo', '--seed-only'], { stdio: 'inherit' }), 'exit');

await ensureDependencies();
await ensureServerBundle();
if (['demo', 'serve'].includes(command) && !webBuild().isFresh) {
  await Promise.all([ensureWebBuild(), command === 'demo' && seedDemo()]);
}

// In this process, so that signals reach the server itself.
await import('../server/dist/cli.js');
