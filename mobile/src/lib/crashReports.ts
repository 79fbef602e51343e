// Without a DSN the bundler drops Sentry altogether. With one, the web fetches it after the app.
const reporter = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? import('./sentry')
      .then((sentry) => sentry.startSentry(process.env.EXPO_PUBLIC_SENTRY_DSN ?? ''))
      .catch(() => undefined)
  : undefined;

/** For errors that a boundary catches. Sentry sees uncaught ones by itself. */
export function reportCrash(error: Error): void {
  void reporter?.then((capture) => capture?.(error));
}
