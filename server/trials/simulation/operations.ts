import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { BidQueue } from '../../src/auction/bid-queue';
import { closeDueLots } from '../../src/auction/closing';
import { beat } from '../../src/auction/outage';

const MOST_LIVE_LOTS = 8;

const codeOf = (outcome) => outcome.rejection?.code ?? 'accepted';

/** Each does one thing to the real market and to the model, and returns how many operations it was. */
export function operations({ market, model, random, people, admin, seen }) {
  const secondServer = new BidQueue(market.ctx);
  const inFlight = [];
  const attempts = [];
  const sentBids = [];
  const anyBuyer = () => model.buyers.get(random.pick([...people.keys()]));
  const anyLiveLot = () => model.liveLots.length > 0 && random.pick(model.liveLots);
  const post = (orderId, events) => inFlight.push(...events.map((event) => ({ orderId, event })));

  function drawBid() {
    if (sentBids.length > 0 && random.chance(0.06)) {
      const earlier = random.pick(sentBids.slice(-60));
      return random.chance(0.7)
        ? earlier
        : { ...earlier, pricePerCratePaise: earlier.pricePerCratePaise + 1 };
    }
    const buyer = anyBuyer();
    const lot = (random.chance(0.95) && anyLiveLot()) || random.pick([...model.lots.values()]);
    const lastAffordable = Math.floor(
      (buyer.limit - buyer.outstanding - model.held(buyer, lot)) / lot.crates,
    );
    const price = random.chance(0.06)
      ? lastAffordable + random.int(0, 1)
      : model.minimum(lot) + random.pick([0, 0, 0, -1, 1, lot.step * 3]);
    return {
      bidder: people.get(buyer.id),
      lotId: lot.id,
      pricePerCratePaise: Math.max(price, 1),
      requestId: randomUUID(),
    };
  }

  async function start() {
    if (model.liveLots.length >= MOST_LIVE_LOTS) return 0;
    const terms = {
      crates: random.pick([1, 7, 10, 50]),
      startPricePaise: random.int(100_00, 900_00),
      minIncrementPaise: random.pick([1, 50, 10_00]),
    };
    model.start((await market.liveLot(terms)).id, terms);
    return 1;
  }

  async function bidTogether() {
    if (model.lots.size === 0) return start();
    const placed = Array.from({ length: random.int(1, 40) }, () => {
      const request = drawBid();
      sentBids.push(request);
      return { expected: model.bid(request), outcome: market.bidQueue.place(request) };
    });
    const outcomes = await Promise.all(placed.map(({ outcome }) => outcome));
    const codes = outcomes.map(codeOf);
    expect(codes).toEqual(placed.map(({ expected }) => expected));
    codes.forEach((code) => seen.add(code));
    return placed.length;
  }

  /** One buyer's last credit, bid on two lots through two servers. Withdrawing both keeps the run repeatable. */
  async function race() {
    const buyer = anyBuyer();
    const startPricePaise = buyer.limit - buyer.outstanding - model.held(buyer);
    if (startPricePaise < 1 || buyer.status !== 'approved') return 0;
    const terms = { crates: 1, startPricePaise, minIncrementPaise: 1 };
    const lots = [await market.liveLot(terms), await market.liveLot(terms)];
    const outcomes = await Promise.all(
      [market.bidQueue, secondServer].map((queue, index) =>
        queue.place({
          bidder: people.get(buyer.id),
          lotId: lots[index].id,
          pricePerCratePaise: startPricePaise,
        }),
      ),
    );
    expect(outcomes.map(codeOf).sort()).toEqual(['accepted', 'credit_limit']);
    for (const lot of lots) {
      await market.control(lot, 'withdraw');
      model.start(lot.id, terms);
      model.withdraw(model.lots.get(lot.id));
    }
    return 6;
  }

  const end = (action) => async () => {
    const lot = anyLiveLot();
    if (!lot) return 0;
    model[action](lot);
    expect((await market.control(lot, action)).status).toBe(lot.status);
    return 1;
  };

  async function passTime() {
    const lot = anyLiveLot();
    const untilEndMs = lot ? lot.endsAtMs - model.nowMs : 1;
    const ms = Math.max(
      1,
      random.pick([random.int(1, 20_000), untilEndMs - random.pick([0, 1, 10_000])]),
    );
    model.pass(ms);
    await market.advance(ms);
    return 1;
  }

  async function sufferOutage() {
    const ms = random.int(5_001, 300_000);
    model.outage(ms);
    market.jump(ms);
    await closeDueLots(market.ctx);
    await beat(market.ctx);
    return 1;
  }

  async function changeBuyer() {
    const buyer = anyBuyer();
    buyer.status = random.chance(0.15) ? 'suspended' : 'approved';
    buyer.limit = Math.max(buyer.outstanding, 0) + random.int(1, 120) * 1_000_00;
    await admin.patch(`/buyers/${buyer.id}`, {
      status: buyer.status,
      creditLimitPaise: buyer.limit,
    });
    return 1;
  }

  async function payOffline() {
    const [buyer, amountPaise] = [anyBuyer(), random.int(1, 30_000_00)];
    const side = random.pick(['credit', 'debit']);
    const isCash = side === 'credit' && model.mayPay(buyer, amountPaise);
    const [path, body] = isCash
      ? ['payments', { method: 'cash' }]
      : ['adjustments', { side, reason: 'short weight' }];
    const headers = { 'idempotency-key': randomUUID() };
    const send = () => admin.post(`/buyers/${buyer.id}/${path}`, { amountPaise, ...body }, headers);
    await Promise.all([send(), random.chance(0.3) && send()]);
    buyer.outstanding += side === 'debit' ? amountPaise : -amountPaise;
    return 1;
  }

  async function payOnline() {
    const buyer = anyBuyer();
    const amount = Math.max(
      1,
      random.pick([buyer.outstanding, buyer.outstanding + 1, 99_99, random.int(100_00, 60_000_00)]),
    );
    const person = people.get(buyer.id);
    const { status, body } = await person.send('POST', '/payments', { amountPaise: amount });
    expect(status < 300, JSON.stringify(body)).toBe(model.mayPay(buyer, amount));
    if (status >= 300) return 1;

    model.payments.set(body.providerRef, { buyer, amount, captured: false, refunds: new Map() });
    const { provider } = market.sandbox;
    const attempt = provider.attempt(body.providerRef);
    attempts.push(attempt);
    if (random.chance(0.3)) post(body.providerRef, provider.decline(attempt));
    if (random.chance(0.2)) await person.post(`/payments/${body.id}/cancel`);
    if (random.chance(0.85)) post(body.providerRef, provider.capture(attempt));
    return 1;
  }

  function refund() {
    const refundable = attempts.slice(-6).filter((attempt) => attempt.status === 'captured');
    if (refundable.length === 0) return 0;
    const { id, order_id: orderId, amount, amount_refunded: refunded } = random.pick(refundable);
    const part = random.pick([amount - refunded, random.int(1, amount - refunded)]);
    post(
      orderId,
      market.sandbox.provider.refund(id, part, random.chance(0.2) ? 'failed' : 'processed').events,
    );
    return 1;
  }

  /** In any order, several at once, and some again later. */
  async function deliverWebhooks() {
    const count = Math.min(inFlight.length, random.int(1, 3));
    const drawn = Array.from(
      { length: count },
      () => inFlight.splice(random.int(0, inFlight.length - 1), 1)[0],
    );
    inFlight.push(...drawn.filter(() => random.chance(0.25)));
    const deliveries = [...drawn, ...drawn.filter(() => random.chance(0.25))];
    await Promise.all(deliveries.map(({ event }) => market.deliver([event])));
    for (const { orderId, event } of deliveries) {
      model.hear(orderId, JSON.parse(event.body));
      seen.add(event.name);
    }
    return deliveries.length;
  }

  const weights = [
    [bidTogether, 38],
    [start, 13],
    [race, 3],
    [passTime, 8],
    [end('close'), 2],
    [end('withdraw'), 2],
    [sufferOutage, 1],
    [changeBuyer, 8],
    [payOffline, 3],
    [payOnline, 9],
    [refund, 4],
    [deliverWebhooks, 12],
  ];
  return weights.flatMap(([operation, weight]) => Array(weight).fill(operation));
}
