import type { Page } from 'playwright-core';

/** Longer than the app's transitions, which run in JavaScript and so cannot be awaited. */
const TRANSITION_MS = 500;

/** Waits for layout, fonts and visible images, so that a picture shows the screen at rest. */
export async function settle(page: Page) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}
