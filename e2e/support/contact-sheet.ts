import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { settle } from './settle';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 640 };
const GAP_PX = 16;

/** Writes screenshots side by side, on grey, as one PNG. */
export async function joinScreenshots(screenshots: Buffer[], path: string) {
  let left = GAP_PX;
  let tallest = 0;
  const tiles = [];
  for (const input of screenshots) {
    const { width, height } = await sharp(input).metadata();
    tiles.push({ input, left, top: GAP_PX });
    left += width + GAP_PX;
    tallest = Math.max(tallest, height);
  }
  mkdirSync(dirname(path), { recursive: true });
  await sharp({
    create: { width: left, height: tallest + 2 * GAP_PX, channels: 3, background: '#8a8a8a' },
  })
    .composite(tiles)
    .png()
    .toFile(path);
}

/** Captures the screen as it stands on both phone sizes, light and dark. `height` shows more of it. */
export async function contactSheet(page: Page, path: string, { height }: { height?: number } = {}) {
  const viewport = page.viewportSize() ?? PHONE;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const screenshots = [];
  for (const size of [PHONE, SMALL_PHONE]) {
    await page.setViewportSize({ width: size.width, height: height ?? size.height });
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      screenshots.push(await page.screenshot({ scale: 'css' }));
    }
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  await joinScreenshots(screenshots, path);
}
