import { z } from 'zod';
import type { PushSettings } from './settings';

const TIMEOUT_MS = 10_000;

/** The most that the service takes in one request. */
export const MESSAGES_PER_REQUEST = 100;
export const RECEIPTS_PER_REQUEST = 1000;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: object;
  /** Seconds for which the service keeps trying a phone that is out of reach. */
  ttl: number;
  priority: 'high';
  sound: 'default';
  channelId: string;
}

/** A ticket, or later a receipt. */
const outcome = z.object({
  status: z.enum(['ok', 'error']),
  id: z.string().optional(),
  details: z.object({ error: z.string().optional() }).optional(),
});
export type Outcome = z.output<typeof outcome>;

/** The service turned the request down, and would do so again. */
export class PushRejected extends Error {}

async function post(settings: PushSettings, path: string, body: object): Promise<unknown> {
  const response = await fetch(`${settings.apiUrl}/${path}`, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(settings.accessToken && { authorization: `Bearer ${settings.accessToken}` }),
    },
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.ok) return response.json();
  await response.body?.cancel();
  const Failure = response.status < 500 && response.status !== 429 ? PushRejected : Error;
  throw new Failure(`the push service answered ${response.status}`);
}

/** Returns one ticket for each message, in order. */
export async function sendMessages(settings: PushSettings, messages: PushMessage[]) {
  const reply = z
    .object({ data: z.array(outcome) })
    .safeParse(await post(settings, 'send', messages));
  if (!reply.success) throw new PushRejected('the push service answered without tickets');
  return reply.data.data;
}

/** By ticket id. A receipt that is not ready is left out. */
export async function fetchReceipts(settings: PushSettings, ids: string[]) {
  const reply = await post(settings, 'getReceipts', { ids });
  return z.object({ data: z.record(z.string(), outcome) }).parse(reply).data;
}
