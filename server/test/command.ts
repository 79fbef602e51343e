import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const FROM_SOURCE = [process.execPath, '--import', 'tsx', join(ROOT, 'server/src/cli.ts')];

/** Deleted when the test ends. */
export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'fruit-auction-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Starts a program with these settings and no others. It is killed when the test ends. */
export function startProgram([file, ...args]: string[], env: object, cwd = ROOT) {
  const child = spawn(file!, args, { cwd, env: { PATH: process.env.PATH, ...env } });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      output += chunk;
      child.emit('output');
    });
  }
  const finished = once(child, 'close').then(([exitCode]) => ({ exitCode, output }));
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return finished;
  }
  onTestFinished(async () => void (await stop('SIGKILL')));

  /** Resolves to the pattern's first group, or fails with the output if the program ends first. */
  async function printed(pattern: RegExp) {
    while (!pattern.test(output)) {
      const ended = await Promise.race([once(child, 'output').then(() => false), finished]);
      if (ended && !pattern.test(output)) throw new Error(`Never printed ${pattern}:\n${output}`);
    }
    return pattern.exec(output)![1]!;
  }
  const url = () => printed(/(http:\/\/127\.0\.0\.1:\d+)\D/);
  return { finished, stop, printed, url, output: () => output };
}

/** `fruit-auction <args>`, as a process of its own. */
export const startCommand = (args: string[], env: object) =>
  startProgram([...FROM_SOURCE, ...args], env);
