let offsetMs = 0;

/** The server's time, whatever the phone's clock says. */
export function serverNowMs(): number {
  return Date.now() + offsetMs;
}

/**
 * Takes the time from a reply that has just arrived. The server read its clock somewhere between
 * our asking and now, so an offset inside those bounds stands, and a slow reply cannot spoil it.
 */
export function learnServerTime(serverTime: string, askedAtMs: number): void {
  const lowestMs = Date.parse(serverTime) - Date.now();
  const highestMs = Date.parse(serverTime) - askedAtMs;
  if (offsetMs < lowestMs || offsetMs > highestMs)
    offsetMs = Math.round((lowestMs + highestMs) / 2);
}
