import type { Page } from 'playwright-core';

/** Screens under the top one stay in the page, hidden, so a plain text query would find them too. */
export const visibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const expectText = (page: Page, text: string | RegExp) =>
  visibleText(page, text).first().waitFor();

export const expectNoText = (page: Page, text: string | RegExp) =>
  visibleText(page, text).first().waitFor({ state: 'hidden' });
