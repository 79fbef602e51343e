import { createTransport } from 'nodemailer';
import type { MailSettings } from './settings';

const TIMEOUT_MS = '10000';
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** Options in the URL's query win. A code never crosses a network unencrypted by default. */
function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const isLocal = LOOPBACK.includes(url.hostname) && !url.searchParams.has('requireTLS');
  url.search = new URLSearchParams({
    [isLocal ? 'ignoreTLS' : 'requireTLS']: 'true',
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
    ...Object.fromEntries(url.searchParams),
  }).toString();
  return url.href;
}

export async function sendCodeByMail(mail: MailSettings, address: string, code: string) {
  await createTransport(withDefaults(mail.smtpUrl)).sendMail({
    from: mail.from,
    to: { name: '', address },
    subject: 'Your Fruit Auction sign-in code',
    text: `${code} is your sign-in code. It works once, for five minutes.\n\nDo not share it. Market staff never ask for it.\n`,
  });
}
