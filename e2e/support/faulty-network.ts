import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

interface Scope {
  /** A path prefix. `/api` spares the page itself; `/api/v1/live` hits only the WebSocket. */
  only?: string;
}

type Fault = Scope &
  (
    | { kind: 'drop' | 'loseReplies' }
    | { kind: 'stall'; lifted: Promise<void> }
    | { kind: 'delay'; ms: number }
  );

interface Link {
  /** Of the latest request on this connection. */
  path: string;
  lostBytes: boolean;
  cut(): void;
}

const REQUEST_LINE = /^[A-Z]+ (\/\S*) HTTP\/1/;

/** A TCP proxy in front of a local test server, which fails the ways a mobile network does. */
export async function startFaultyNetwork(targetUrl: string) {
  const target = new URL(targetUrl);
  const links = new Set<Link>();
  let fault: Fault | undefined;
  let liftStall = () => {};

  const faultOn = (link: Link) => (link.path.startsWith(fault?.only ?? '') ? fault : undefined);

  function relay(link: Link, from: Socket, to: Socket, direction: 'request' | 'reply') {
    let inOrder = Promise.resolve();
    from.on('data', (chunk: Buffer) => {
      if (direction === 'request') {
        link.path = REQUEST_LINE.exec(chunk.toString('latin1', 0, 4096))?.[1] ?? link.path;
      }
      const active = faultOn(link);
      if (active?.kind === 'drop') return link.cut();
      link.lostBytes ||= direction === 'reply' && active?.kind === 'loseReplies';
      if (direction === 'reply' && link.lostBytes) return;

      const stalled = active?.kind === 'stall' && active.lifted;
      const delayed = active?.kind === 'delay' && sleep(active.ms);
      inOrder = Promise.all([inOrder, stalled, delayed]).then(() => void to.write(chunk));
    });
    from.on('error', () => {}); // A reset is followed by `close`.
    from.on('close', () => void inOrder.then(() => to.end()));
  }

  const proxy = createServer({ noDelay: true }, (client) => {
    const server = connect({ host: target.hostname, port: Number(target.port), noDelay: true });
    const link: Link = {
      path: '',
      lostBytes: false,
      cut() {
        client.destroy();
        server.destroy();
      },
    };
    links.add(link);
    client.on('close', () => links.delete(link));
    relay(link, client, server, 'request');
    relay(link, server, client, 'reply');
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  function setFault(next?: Fault) {
    liftStall();
    fault = next;
    for (const link of links) {
      // A stream with a hole in it cannot go on.
      if (link.lostBytes || faultOn(link)?.kind === 'drop') link.cut();
    }
  }

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    /** Resets open connections and every new one. */
    drop: (scope?: Scope) => setFault({ kind: 'drop', ...scope }),
    /** Holds all traffic in silence, and delivers it late on `restore`. */
    stall(scope?: Scope) {
      setFault();
      fault = { kind: 'stall', lifted: new Promise((lift) => (liftStall = lift)), ...scope };
    },
    /** Adds `ms` in each direction. */
    delay: (ms: number, scope?: Scope) => setFault({ kind: 'delay', ms, ...scope }),
    /** Requests arrive and nothing comes back. `restore` resets the connections that were hit. */
    loseReplies: (scope?: Scope) => setFault({ kind: 'loseReplies', ...scope }),
    restore: () => setFault(),
    async close() {
      setFault({ kind: 'drop' });
      await once(proxy.close(), 'close');
    },
  };
}

export type FaultyNetwork = Awaited<ReturnType<typeof startFaultyNetwork>>;
