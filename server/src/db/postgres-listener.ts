import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Listener } from './database';

const RETRY_MS = 250;
const PROBE_EVERY_MS = 2_000;
const TIMEOUT_MS = 5_000;

/** Holds a LISTEN connection open until stopped. Resolves once it first listens. */
export async function keepListening(
  connectionString: string,
  channel: string,
  listener: Listener,
  log: Logger,
) {
  const stopping = new AbortController();
  let markListening: () => void;
  const listening = new Promise<void>((resolve) => (markListening = resolve));

  async function listenUntilLost() {
    const client = new pg.Client({
      connectionString,
      application_name: 'fruit-auction-listener',
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    const lost = new AbortController();
    const onStop = () => lost.abort();
    stopping.signal.addEventListener('abort', onStop);
    client.on('error', onStop);
    client.on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
    try {
      await client.connect();
      await client.query(`listen ${client.escapeIdentifier(channel)}`);
      listener.onConnection(true);
      markListening();
      // A cut cable raises no error until something is sent over it.
      for (;;) {
        await sleep(PROBE_EVERY_MS, undefined, { signal: lost.signal });
        await client.query('select 1');
      }
    } catch {
      if (!stopping.signal.aborted) log.warn('database listener lost');
    } finally {
      stopping.signal.removeEventListener('abort', onStop);
      listener.onConnection(false);
      await client.end();
    }
  }

  const loop = (async () => {
    await listenUntilLost();
    while (!stopping.signal.aborted) {
      await sleep(RETRY_MS);
      if (!stopping.signal.aborted) await listenUntilLost();
    }
  })();
  await listening;
  return {
    async stop() {
      stopping.abort();
      await loop;
    },
  };
}
