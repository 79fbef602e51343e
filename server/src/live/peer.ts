import type { WebSocket } from '@fastify/websocket';
import { limits, type ServerFrame } from '@fruit-auction/contract';

const AS_TEXT = { binary: false };

/** Serialise once, then send to many. */
export const encodeFrame = (frame: ServerFrame) => Buffer.from(JSON.stringify(frame));

/** The sending side of one socket. */
export class Peer {
  readonly lotIds = new Set<string>();

  constructor(private readonly socket: WebSocket) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.sendEncoded(encodeFrame(frame));
  }

  /** A reader that has fallen too far behind is dropped. It reconnects and refetches. */
  sendEncoded(frame: Buffer): void {
    if (this.socket.bufferedAmount > limits.socketBacklogBytes) this.socket.terminate();
    else if (this.isOpen) this.socket.send(frame, AS_TEXT);
  }

  close(code: number, reason: string): void {
    this.socket.close(code, reason);
  }
}
