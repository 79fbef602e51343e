import * as Sentry from '@sentry/react-native';
import { currentSession, useSession } from '@/stores/session';

const EMAIL = /[^\s@"'<(]+(@|%40)[\w-]+\.[\w.-]+/g;
const TOKEN = /Expo(nent)?PushToken\[.*?]|eyJ[\w.-]+|[\w-]{43,}/g;
const PHONE = /\+?[\d०-९]([ -]?[\d०-९]){9,}/g;

const redact = (text: string | undefined) =>
  text?.replace(TOKEN, '[token]').replace(EMAIL, '[e-mail]').replace(PHONE, '[phone]');

/** Keeps the error and its stack, and drops every part that can quote a request or a screen. */
function scrub(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { request, extra, breadcrumbs, user, ...kept } = event;
  const values = event.exception?.values?.map((error) => ({
    ...error,
    value: redact(error.value),
  }));
  return {
    ...kept,
    message: redact(event.message),
    exception: values && { values },
    user: user && { id: user.id },
  };
}

function tagUser(): void {
  const user = currentSession()?.user;
  Sentry.setUser(user ? { id: user.id } : null);
  Sentry.setTag('role', user?.role ?? 'none');
}

/** Returns the function that reports an error. */
export function startSentry(dsn: string): (error: Error) => void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: scrub,
  });
  tagUser();
  useSession.subscribe(tagUser);
  return (error) => Sentry.captureException(error);
}
