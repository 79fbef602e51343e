import { closeCodes } from '@fruit-auction/contract';
import { act } from '@testing-library/react-native';
import { fakeApi } from './fakeApi';

let sockets = [];
let sent = [];

const deliver = (socket, frame) => socket.onmessage?.({ data: JSON.stringify(frame) });

/** Takes the place of `WebSocket`. It answers `auth` and `ping`, and records the rest. */
export class FakeSocket {
  constructor() {
    sockets.push(this);
    setTimeout(() => {
      if (fakeApi.offline) this.onclose?.({ code: 1006 });
      else if (!fakeLive.silent) this.onopen?.();
    });
  }

  send(text) {
    const frame = JSON.parse(text);
    sent.push(frame);
    if (fakeLive.silent) return;
    const serverTime = new Date(Date.now() + fakeLive.serverAheadMs).toISOString();
    void Promise.resolve().then(() => {
      if (frame.type === 'ping') deliver(this, { type: 'pong', serverTime });
      if (frame.type !== 'auth') return;
      if (frame.accessToken === fakeApi.accessToken) deliver(this, { type: 'ready', serverTime });
      else this.onclose?.({ code: closeCodes.unauthorised });
    });
  }

  close() {}
}

/** The live server in memory: it replays whatever frames a test scripts. */
export const fakeLive = {
  /** Loses everything, without closing. */
  silent: false,
  serverAheadMs: 0,

  /** Plays frames in order. A number among them is a pause, in milliseconds. */
  async play(...script) {
    for (const step of script) {
      await act(async () => {
        if (typeof step !== 'number') deliver(sockets.at(-1), step);
        await jest.advanceTimersByTimeAsync(typeof step === 'number' ? step : 0);
      });
    }
  },

  drop: (code = 1006) => act(async () => sockets.at(-1).onclose?.({ code })),
  sent: (type) => sent.filter((frame) => frame.type === type),
  connections: () => sockets.length,

  reset() {
    sockets = [];
    sent = [];
    Object.assign(fakeLive, { silent: false, serverAheadMs: 0 });
  },
};

/** The frame that announces a lot's state, with `changes` applied. */
export function lotFrame(type, lot, changes = {}) {
  const { seq, status, endsAt, highBidId, pricePerCratePaise, highBidderNo, bidCount } = lot;
  const state = { seq, status, endsAt, highBidId, pricePerCratePaise, highBidderNo, bidCount };
  return { type, lotId: lot.id, ...state, ...changes };
}
