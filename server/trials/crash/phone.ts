import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { LIVE_PATH } from '@fruit-auction/contract';
import { WebSocket } from 'ws';

const BID_VALID_MS = 2_000;

/** A buyer's phone on one server: it reconnects, subscribes again and keeps the newest of each lot. */
export class Phone {
  lots = new Map();
  /** By request id, with the `answer` if one came. */
  sent = new Map();
  socket;
  ready = false;
  on = true;

  constructor(
    public person,
    public url,
  ) {
    void this.stayConnected();
  }

  async stayConnected() {
    while (this.on) {
      const accessToken = await this.person.accessToken();
      this.socket = new WebSocket(this.url.replace('http', 'ws') + LIVE_PATH);
      this.socket.on('error', () => undefined);
      this.socket.on('open', () => this.send({ type: 'auth', accessToken }));
      this.socket.on('message', (data) => this.receive(JSON.parse(data)));
      await new Promise((resolve) => this.socket.on('close', resolve));
      this.ready = false;
      await sleep(100);
    }
  }

  send(frame) {
    this.socket.send(JSON.stringify(frame));
  }

  receive(frame) {
    if (frame.type === 'ready') {
      this.ready = true;
      for (const lot of this.liveLots) this.send({ type: 'sub', lotId: lot.lotId });
    } else if (frame.requestId) {
      this.sent.get(frame.requestId).answer = frame;
    } else if (frame.seq > this.lots.get(frame.lotId)?.seq) {
      this.lots.set(frame.lotId, frame);
      if (frame.status !== 'live') this.send({ type: 'unsub', lotId: frame.lotId });
    }
  }

  get liveLots() {
    return [...this.lots.values()].filter((lot) => lot.status === 'live');
  }

  follow(lotId) {
    this.lots.set(lotId, { lotId, seq: 0, status: 'live', pricePerCratePaise: null });
    if (this.ready) this.send({ type: 'sub', lotId });
  }

  bid({ lotId, pricePerCratePaise: highPaise }) {
    if (!this.ready) return;
    const bid = {
      lotId,
      pricePerCratePaise: highPaise === null ? 400_00 : highPaise + 10_00,
      requestId: randomUUID(),
      validUntil: new Date(Date.now() + BID_VALID_MS).toISOString(),
    };
    this.sent.set(bid.requestId, bid);
    this.send({ type: 'bid', ...bid });
  }

  switchOff() {
    this.on = false;
    this.socket.terminate();
  }
}
