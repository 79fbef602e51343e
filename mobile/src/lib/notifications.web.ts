/** In a browser, alerts stay in the page. */
export function notificationService(): undefined {
  return undefined;
}
