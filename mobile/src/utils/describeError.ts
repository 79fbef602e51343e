import { formatRupees, type ErrorReply } from '@fruit-auction/contract';
import i18next from 'i18next';
import { ApiError } from '@/api/ApiError';
import { resources, type Namespace } from '@/locales/resources';

const namespaces = Object.keys(resources.en) as Namespace[];

/** A reply's `minimumPaise` fills a translation's `{{minimum}}`, as rupees. */
export function slotValues(reply: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(reply).map(([name, value]) =>
      name.endsWith('Paise') && typeof value === 'number'
        ? [name.replace(/Paise$/, ''), formatRupees(value)]
        : [name, value],
    ),
  );
}

/** Looks the refusal up in each namespace's `errors`, by its `reason` and then its `code`. */
export function describeRefusal(
  reply: Pick<ErrorReply, 'code' | 'message'> & { reason?: unknown; problem?: unknown },
  preferred: Namespace = 'errors',
): string {
  const keys = [reply.reason, reply.code].flatMap((name) =>
    [preferred, ...namespaces].map((namespace) => `${namespace}:errors.${String(name)}`),
  );
  return i18next.t([`errors:problems.${String(reply.problem)}`, ...keys], {
    defaultValue: reply.message,
    replace: slotValues(reply),
  });
}

/** Any failure, in the user's language. `preferred` settles a code that two namespaces translate. */
export function describeError(error: unknown, preferred?: Namespace): string {
  const unexpected = i18next.t('errors.unexpected', { ns: 'errors' });
  if (!(error instanceof ApiError)) return unexpected;
  const message = error.isRefusal ? error.message : unexpected;
  return describeRefusal({ ...error.details, message }, preferred);
}
