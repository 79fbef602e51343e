import type { LedgerEntry } from '@fruit-auction/contract';
import { expect } from 'vitest';
import { startSandbox, webhookUrlOf } from '../src/demo/sandbox/sandbox';
import type { WebhookEvent } from '../src/demo/sandbox/webhooks';
import type { Person } from './fixtures';
import { openMarket, type Market, type MarketOptions } from './market';
import { testConfig } from './test-config';

export const outstandingOf = async (buyer: Person) => (await buyer.get('/ledger')).outstandingPaise;

/** What each ledger entry did to the balance, oldest first. */
export async function changesOf(buyer: Person): Promise<number[]> {
  const { items } = await buyer.get('/ledger?limit=200');
  return items.map((entry: LedgerEntry) => entry.debitPaise - entry.creditPaise).reverse();
}

/** A market whose payment provider is the sandbox. `open` may be the browser journeys' opener. */
export async function openPayingMarket<Opened extends Market = Market>(
  options: MarketOptions = {},
  open = openMarket as (options: MarketOptions) => Promise<Opened>,
) {
  const sandbox = await startSandbox({ ...testConfig.payments, webhookUrl: '' });
  const payments = { ...sandbox.settings, timeoutMs: 30_000 };
  const market = await open({ ...options, config: { ...options.config, payments } });
  sandbox.options.webhookUrl = webhookUrlOf(market.url);

  /** Sends webhooks one after another, and insists that each is accepted. */
  async function deliver(events: WebhookEvent[]) {
    for (const event of events) expect(await sandbox.webhooks.send(event)).toBe(200);
  }

  /** Starts a payment, which the buyer then attempts in the provider's sheet. */
  async function attempt(buyer: Person, amountPaise: number, purchaseId?: string) {
    const payment = await buyer.post('/payments', { amountPaise, purchaseId });
    return { payment, attempt: sandbox.provider.attempt(payment.providerRef) };
  }

  /** Pays online. Returns the payment, whose `reference` is the provider's payment id. */
  async function pay(buyer: Person, amountPaise: number, purchaseId?: string) {
    const started = await attempt(buyer, amountPaise, purchaseId);
    await deliver(sandbox.provider.capture(started.attempt));
    return buyer.get(`/payments/${started.payment.id}`);
  }

  return {
    ...market,
    sandbox,
    deliver,
    attempt,
    pay,
    refund: (payment: { reference: string }, amountPaise?: number) =>
      deliver(sandbox.provider.refund(payment.reference, amountPaise).events),
    /** The admins' review list, for one buyer. */
    async reviewsOf(buyer: Person) {
      const { items } = await (await market.admin()).get('/payment-reviews?limit=200');
      return items.filter((review: { buyerId: string }) => review.buyerId === buyer.id);
    },
    /** A buyer who owes ₹20,705.00 for one lot. */
    async debtor(fields?: Parameters<Market['buyer']>[0]) {
      const buyer = await market.buyer(fields);
      return { ...buyer, purchaseId: (await market.sell(buyer)).purchaseId as string };
    },
    async close() {
      await sandbox.close();
      await market.close();
    },
  };
}
