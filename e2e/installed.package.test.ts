import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { ROOT, startProgram, tempFolder } from '../server/test/command';
import { signInAs } from '../server/test/sign-in-as';
import { expectText, openPhone } from './support';

/** The user's own npm settings, without those of the npm script that is running this test. */
const shellEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package|lifecycle|command|config_local_prefix)|NODE_ENV|VITEST)/.test(name),
  ),
);

async function npm(args, cwd) {
  const { exitCode, output } = await startProgram(['npm', ...args], shellEnv, cwd).finished;
  expect(exitCode, output).toBe(0);
}

async function packedFile() {
  const folder = tempFolder();
  await npm(['pack', '--pack-destination', folder], ROOT);
  return join(folder, readdirSync(folder)[0]);
}

test.each([
  ['a packed file', packedFile],
  ['the last commit, by git URL', () => `git+${pathToFileURL(ROOT)}`],
])('installed from %s, the demo runs the whole product', async (_, source) => {
  const project = tempFolder();
  await npm(['init', '--yes'], project);
  await npm(['install', '--no-audit', '--no-fund', await source()], project);
  const installed = readdirSync(join(project, 'node_modules'));
  expect(installed.filter((name) => /^(expo|metro|esbuild|tsx|react)$/.test(name))).toEqual([]);

  const command = join(project, 'node_modules/.bin/fruit-auction');
  const url = await startProgram([command, 'demo'], { PORT: '0' }, project).url();
  const buyer = await signInAs(url, 'buyer1@example.com');
  await expectText(await openPhone({ url }, { as: buyer }), 'Azadpur');

  const [purchase] = (await buyer.get('/purchases')).items;
  const bill = await buyer.send('GET', `/purchases/${purchase.id}/bill.pdf`);
  expect(bill.bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  const { checkoutUrl } = await buyer.post('/payments', { amountPaise: 100_00 });
  expect((await fetch(checkoutUrl)).status).toBe(200);
});
