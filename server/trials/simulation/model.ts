// The market's rules once more, as plainly as they can be put. This imports nothing from the product.

const LOT_MS = 120_000;
const EXTENSION_MS = 15_000;

export class Model {
  buyers = new Map();
  lots = new Map();
  payments = new Map();
  nowMs;

  constructor(nowMs) {
    this.nowMs = nowMs;
  }

  get liveLots() {
    return [...this.lots.values()].filter((lot) => lot.status === 'live');
  }

  addBuyer(id, limit) {
    this.buyers.set(id, { id, status: 'approved', limit, outstanding: 0, keys: new Map() });
  }

  start(id, { crates, startPricePaise: start, minIncrementPaise: step }) {
    const endsAtMs = this.nowMs + LOT_MS;
    this.lots.set(id, {
      id,
      status: 'live',
      crates,
      start,
      step,
      price: null,
      leader: null,
      endsAtMs,
    });
  }

  minimum(lot) {
    return lot.price === null ? lot.start : lot.price + lot.step;
  }

  held(buyer, exceptLot?) {
    const led = this.liveLots.filter((lot) => lot.leader === buyer && lot !== exceptLot);
    return led.reduce((sum, lot) => sum + lot.price * lot.crates, 0);
  }

  bid({ bidder, lotId, pricePerCratePaise: price, requestId }) {
    const [buyer, lot] = [this.buyers.get(bidder.id), this.lots.get(lotId)];
    const earlier = buyer.keys.get(requestId);
    if (earlier) return earlier === `${lotId} ${price}` ? 'accepted' : 'idempotency_mismatch';
    if (buyer.status === 'suspended') return 'suspended';
    if (lot.status !== 'live' || this.nowMs >= lot.endsAtMs) return 'lot_not_live';
    if (price < this.minimum(lot)) return lot.price === null ? 'below_start' : 'outbid';
    if (buyer.outstanding + this.held(buyer, lot) + price * lot.crates > buyer.limit)
      return 'credit_limit';
    Object.assign(lot, { price, leader: buyer });
    if (lot.endsAtMs - this.nowMs < EXTENSION_MS) lot.endsAtMs = this.nowMs + EXTENSION_MS;
    buyer.keys.set(requestId, `${lotId} ${price}`);
    return 'accepted';
  }

  close(lot) {
    lot.status = lot.leader ? 'sold' : 'unsold';
    if (!lot.leader) return;
    const amount = lot.price * lot.crates;
    lot.leader.outstanding += amount + Math.trunc(amount / 100) + (amount % 100 >= 50 ? 1 : 0);
  }

  withdraw(lot) {
    Object.assign(lot, { status: 'withdrawn', price: null, leader: null });
  }

  pass(ms) {
    this.nowMs += ms;
    for (const lot of this.liveLots) if (lot.endsAtMs <= this.nowMs) this.close(lot);
  }

  outage(ms) {
    this.nowMs += ms;
    for (const lot of this.liveLots) lot.endsAtMs = Math.max(lot.endsAtMs, this.nowMs + 60_000);
  }

  mayPay(buyer, amount) {
    if (buyer.outstanding <= 0) return false;
    return (
      amount >= Math.min(100_00, buyer.outstanding) && amount <= Math.max(buyer.outstanding, 1_00)
    );
  }

  /** A payment counts from its first capture event, less each refund whose event has arrived. */
  hear(orderId, event) {
    const payment = this.payments.get(orderId);
    const net = () =>
      payment.captured
        ? payment.amount - [...payment.refunds.values()].reduce((sum, part) => sum + part, 0)
        : 0;
    const before = net();
    if (event.event === 'payment.captured' || event.event === 'order.paid') payment.captured = true;
    if (event.event === 'refund.processed') {
      const { id, amount } = event.payload.refund.entity;
      payment.refunds.set(id, amount);
    }
    payment.buyer.outstanding -= net() - before;
  }
}
