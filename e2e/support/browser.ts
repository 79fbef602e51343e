import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const found = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((dir) => PROGRAM_NAMES.map((name) => join(dir, name)))
    .find((path) => existsSync(path));
  if (!found) throw new Error('The journeys need Chromium: put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export const launchBrowser = () =>
  chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
