import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { webhookUrlOf } from '../../src/demo/sandbox/sandbox';
import { WebhookSender } from '../../src/demo/sandbox/webhooks';
import { apiClient } from '../../test/client';
import { LOT_SECONDS, persist } from './cluster';
import { Phone } from './phone';

const PHONES = 8;
export const PAYMENT_PAISE = 100_00;

/** Keeps lots starting, bids flying and payments arriving on both servers, until stopped. */
export async function startTrading({ servers, market, sandbox, query }, random) {
  const operator = await market.operator();
  await market.lot();
  const phones = [];
  for (let index = 0; index < PHONES; index++) {
    phones.push(
      new Phone(await market.buyer({ creditLimitPaise: 100_00_00_000_00 }), servers[index % 2].url),
    );
  }
  const through = (person) => apiClient(random.pick(servers).url, person.accessToken);
  const { webhookSecret } = sandbox.settings;
  const senders = servers.map(
    ({ url }) => new WebhookSender({ webhookUrl: webhookUrlOf(url), webhookSecret }),
  );
  const startedMs = new Map();
  const paymentIds = [];

  /** A lost reply is tried again, and "already done" then counts as done. */
  const control = (lotId, action) =>
    persist(async () => {
      const { status } = await through(operator).send('POST', `/lots/${lotId}/${action}`, {});
      if (status !== 200 && status !== 409) throw new Error(`${action} gave ${status}`);
    });

  async function startLot() {
    const { id } = await persist(() => market.lot({ crates: 1 }));
    await control(id, 'start');
    startedMs.set(id, Date.now());
    for (const phone of phones) phone.follow(id);
    return id;
  }

  /** Bidding runs on past a lot's first end, so that some bids extend it and some race its close. */
  function bid(phone) {
    const isContested = ({ lotId }) => Date.now() - startedMs.get(lotId) < (LOT_SECONDS + 1) * 1000;
    const contested = phone.liveLots.filter(isContested);
    if (contested.length > 0) phone.bid(random.pick(contested));
  }

  async function pay() {
    const { person } = random.pick(phones);
    const headers = { 'idempotency-key': randomUUID() };
    const { status, body } = await persist(async () => {
      const reply = await through(person).send(
        'POST',
        '/payments',
        { amountPaise: PAYMENT_PAISE },
        headers,
      );
      if (reply.status >= 500) throw new Error(`paying gave ${reply.status}`);
      return reply;
    });
    if (status !== 201) return;
    const events = sandbox.provider.capture(sandbox.provider.attempt(body.providerRef));
    const deliver = (sender, event) =>
      persist(async () => {
        if ((await sender.send(event)) !== 200) throw new Error('a webhook was not accepted');
      });
    await Promise.all(senders.flatMap((sender) => events.map((event) => deliver(sender, event))));
    paymentIds.push(body.id);
  }

  let trading = true;
  async function repeat(everyMs, work) {
    while (trading) {
      await work();
      await sleep(everyMs);
    }
  }
  const loops = [
    repeat(1_500, startLot),
    repeat(400, pay),
    ...phones.map((phone) => repeat(60, () => bid(phone))),
  ];

  return {
    phones,
    paymentIds,
    startLot,
    control,
    through,
    /** The timer must close every lot but those that an outage extended, which take a minute. */
    async stop() {
      trading = false;
      await Promise.all(loops);
      const extended = await query(
        `select id from lots where status = 'live' and ends_at > now() + interval '${LOT_SECONDS + 2} seconds'`,
      );
      for (const { id } of extended) await control(id, 'close');
    },
  };
}
