import { randomBytes } from 'node:crypto';
import { formatRupees } from '@fruit-auction/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { buyerProfiles, users } from '../db/schema/accounts';
import { payments } from '../db/schema/payments';
import { found } from '../http/errors';
import { readMarketDetails } from '../market/details';
import { CURRENCY } from './razorpay';
import { CHECKOUT_WINDOW_MS } from './reconcile';

const texts = {
  en: {
    title: 'Payment',
    opening: 'Opening the secure payment sheet…',
    closed: 'The app shows the result of this payment.',
    unreachable: 'The payment sheet could not be loaded. Check your connection.',
    retry: 'Try again',
    back: 'Return to the app',
  },
  hi: {
    title: 'भुगतान',
    opening: 'सुरक्षित भुगतान पेज खुल रहा है…',
    closed: 'इस भुगतान का नतीजा ऐप में दिखेगा।',
    unreachable: 'भुगतान पेज नहीं खुल सका। अपना इंटरनेट जाँचें।',
    retry: 'फिर कोशिश करें',
    back: 'ऐप पर लौटें',
  },
};

// Hindi uses the device's own font: downloading one would hold up the sheet on a slow connection.
const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif }
  :root:lang(hi) { font-family: 'Noto Sans Devanagari', 'Kohinoor Devanagari', 'Nirmala UI', system-ui }
  main { max-width: 420px; margin: 0 auto; padding: 48px 16px; overflow-wrap: anywhere }
  h1 { margin: 0; font-size: 36px; letter-spacing: -1px }
  a:not([hidden]) { display: block; margin-top: 16px; padding: 16px; border-radius: 8px;
    background: CanvasText; color: Canvas; font-weight: 700; text-align: center;
    text-decoration: none }`;

// Whatever happens in the sheet, the page only goes back: the app asks the server for the result.
const SCRIPT = `
  const element = (id) => document.getElementById(id);
  const { options, returnUrl, texts } = JSON.parse(element('checkout').textContent);
  function goBack(click) {
    element('status').textContent = texts.closed;
    if (window.opener) window.close();
    else if (!(click instanceof Event)) location.replace(returnUrl);
  }
  element('back').addEventListener('click', goBack);
  if (options && window.Razorpay) {
    new Razorpay({ ...options, handler: goBack, modal: { ondismiss: goBack } }).open();
  } else if (options) {
    element('status').textContent = texts.unreachable;
    element('retry').hidden = false;
  }`;

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
const inertJson = (value: unknown) => JSON.stringify(value).replaceAll('<', '\\u003c');

/** Only to our own app, so that the page cannot send a payer elsewhere. Expo Go is for the demo. */
function returnUrlFor({ config }: Context, paymentId: string, returnTo = ''): string {
  const appLink = config.mode === 'demo' ? /^(fruitauction|exp):\/\// : /^fruitauction:\/\//;
  return `${appLink.test(returnTo) ? returnTo : '/ledger'}?paymentId=${paymentId}`;
}

/** The provider's script loads its own frames and scripts, from addresses that it does not list. */
function contentSecurityPolicy(nonce: string, scriptUrl: string): string {
  const provider = `'self' https: ${URL.canParse(scriptUrl) ? new URL(scriptUrl).origin : ''}`;
  return [
    `default-src ${provider} data:`,
    `script-src 'nonce-${nonce}' 'strict-dynamic'`,
    `style-src ${provider} 'unsafe-inline'`,
    `frame-src ${provider} upi: intent:`,
    `object-src 'none'`,
    `base-uri 'none'`,
    `frame-ancestors 'none'`,
  ].join('; ');
}

/** Needs no sign-in: the id is unguessable, and contact details show only while it can be paid. */
export async function renderCheckoutPage(ctx: Context, paymentId: string, returnTo?: string) {
  const [row] = await ctx.db
    .select({ payment: payments, user: users, contactName: buyerProfiles.contactName })
    .from(payments)
    .innerJoin(buyerProfiles, eq(buyerProfiles.userId, payments.buyerId))
    .innerJoin(users, eq(users.id, payments.buyerId))
    .where(eq(payments.id, paymentId));
  const { payment, user, contactName } = found(row, 'payment');
  const { keyId, checkoutScriptUrl } = ctx.config.payments;
  const market = await readMarketDetails(ctx);
  const leftMs = payment.createdAt.getTime() + CHECKOUT_WINDOW_MS - ctx.clock.now().getTime();
  const isPayable = payment.status === 'initiated' && payment.providerRef !== null && leftMs > 0;
  const options = isPayable && {
    key: keyId,
    order_id: payment.providerRef,
    amount: payment.amountPaise,
    currency: CURRENCY,
    name: market.name,
    prefill: { name: contactName, email: user.email ?? '', contact: user.phone ?? '' },
    // A decline goes back to the app, which offers a new payment against the balance of that time.
    retry: { enabled: false },
    timeout: Math.ceil(leftMs / 1000),
    theme: { color: '#18181B' },
    config: { display: { language: user.language } },
  };
  const text = texts[user.language];
  const returnUrl = returnUrlFor(ctx, paymentId, returnTo);
  const nonce = randomBytes(16).toString('base64');
  const html = `<!doctype html>
<html lang="${user.language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${text.title}</title>
<style>${STYLE}</style>
<main>
  <p>${escapeHtml(market.name)}</p>
  <h1>${formatRupees(payment.amountPaise)}</h1>
  <p id="status" role="status">${options ? text.opening : text.closed}</p>
  <a id="retry" href="" hidden>${text.retry}</a>
  <a id="back" href="${escapeHtml(returnUrl)}">${text.back}</a>
</main>
<script id="checkout" type="application/json">${inertJson({ options, returnUrl, texts: text })}</script>
${options ? `<script nonce="${nonce}" src="${escapeHtml(checkoutScriptUrl)}"></script>` : ''}
<script nonce="${nonce}">${SCRIPT}</script>
</html>`;
  const headers = {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': contentSecurityPolicy(nonce, checkoutScriptUrl),
    // The provider checks which site opened its sheet.
    'referrer-policy': 'strict-origin',
  };
  return { html, headers };
}
