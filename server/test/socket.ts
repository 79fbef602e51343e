import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import { LIVE_PATH } from '@fruit-auction/contract';
import { WebSocket } from 'ws';

type Frame = Record<string, unknown>;

const matches = (frame: Frame, pattern: Frame) =>
  Object.entries(pattern).every(([key, value]) => isDeepStrictEqual(frame[key], value));

/** A live socket. With a person, it resolves once signed in. */
export async function openSocket(url: string, person?: { accessToken(): Promise<string> }) {
  const socket = new WebSocket(url.replace('http', 'ws') + LIVE_PATH);
  const frames: Frame[] = [];
  const taken = new Set<Frame>();
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  socket.on('error', () => undefined);
  /** Resolves to the close code. */
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  const send = (frame: object) => socket.send(JSON.stringify(frame));

  /** The first matching frame that no earlier call has returned, waiting for it if need be. */
  async function next(pattern: Frame): Promise<Frame> {
    for (;;) {
      const frame = frames.find((each) => !taken.has(each) && matches(each, pattern));
      if (frame) {
        taken.add(frame);
        return frame;
      }
      if (socket.readyState === socket.CLOSED) {
        throw new Error(`closed with ${await closed} before ${JSON.stringify(pattern)}`);
      }
      await new Promise<void>((resolve) => {
        const wake = () => {
          socket.off('message', wake).off('close', wake);
          resolve();
        };
        socket.on('message', wake).on('close', wake);
      });
    }
  }

  await once(socket, 'open');
  if (person) {
    send({ type: 'auth', accessToken: await person.accessToken() });
    await next({ type: 'ready' });
  }
  return {
    socket,
    frames,
    closed,
    send,
    next,
    async subscribe(lot: { id: string }) {
      send({ type: 'sub', lotId: lot.id });
      return next({ type: 'subscribed', lotId: lot.id });
    },
  };
}
