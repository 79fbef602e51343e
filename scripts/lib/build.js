// Runs before anything is installed, so it imports packages only after `ensureDependencies`.
import { readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { filesUnder, freshness } from './freshness.js';
import { inRoot, npmOrExit, step } from './run.js';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;

export const dependencies = () => freshness('node_modules/.installed-from', ['package-lock.json']);

export async function ensureDependencies() {
  const { isFresh, markFresh } = dependencies();
  if (isFresh) return;
  await step('Installing dependencies (about a minute)', () =>
    npmOrExit(['ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error']),
  );
  markFresh();
}

async function compressBeside(file) {
  const contents = await readFile(inRoot(file));
  await writeFile(inRoot(`${file}.br`), await promisify(brotliCompress)(contents));
  await writeFile(inRoot(`${file}.gz`), await promisify(gzip)(contents, { level: 9 }));
}

export const webBuild = () =>
  freshness('mobile/dist/.built-from', ['mobile', 'contract', 'package-lock.json']);

export async function ensureWebBuild() {
  const { isFresh, markFresh } = webBuild();
  if (isFresh) return;
  await step('Building the web app (a minute or two)', async () => {
    await npmOrExit(['run', 'export:web', '--workspace=mobile']);
    const files = filesUnder('mobile/dist', null).filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(files.map(compressBeside));
  });
  markFresh();
}

/** Bundles `contract` in, because an installed package gets no workspaces. */
export async function ensureServerBundle() {
  const sources = ['server/src', 'contract', 'package-lock.json'];
  const { isFresh, markFresh } = freshness('server/dist/.built-from', sources);
  if (isFresh) return;
  const { build } = await import('esbuild');
  const manifest = JSON.parse(await readFile(inRoot('package.json'), 'utf8'));
  await rm(inRoot('server/dist'), { recursive: true, force: true });
  await build({
    entryPoints: [inRoot('server/src/cli.ts')],
    outdir: inRoot('server/dist'),
    external: Object.keys(manifest.dependencies),
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
  markFresh();
}

export async function buildAll() {
  await ensureDependencies();
  await ensureWebBuild();
  await ensureServerBundle();
}
