import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { resolve } from 'node:path';

export const ROOT = resolve(fileURLToPath(import.meta.url), '../../..');
export const inRoot = (...parts) => resolve(ROOT, ...parts);

/** Runs the npm that started this script, and resolves to whether it succeeded. */
export async function npm(args, env = {}) {
  const child = spawn(process.execPath, [process.env.npm_execpath, ...args], {
    cwd: ROOT,
    // Progress goes to stderr, since `npm pack` prints its result on stdout.
    stdio: ['inherit', process.env.npm_command === 'pack' ? 2 : 'inherit', 'inherit'],
    env: { ...process.env, npm_config_global: 'false', ...env },
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode === 0;
}

export async function npmOrExit(args, env) {
  if (await npm(args, env)) return;
  console.error(`\n"npm ${args.join(' ')}" failed: see above.`);
  process.exit(1);
}

export async function step(title, work) {
  const startedMs = Date.now();
  console.error(`\n▸ ${title}`);
  await work();
  console.error(`✓ Done in ${Math.round((Date.now() - startedMs) / 1000)} s`);
}
