import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { Refusal } from '../../http/errors';

export const DOWNLOADS_AT_ONCE = 4;

const contentTypes = { csv: 'text/csv; charset=utf-8', pdf: 'application/pdf' };

export interface Download {
  /** Made of dates and bill numbers, never of a user's text. */
  name: string;
  format: keyof typeof contentTypes;
  /** Pulled only as fast as the reader takes it, and dropped when the reader leaves. */
  chunks: AsyncIterable<Uint8Array | string>;
}

/** Rests after each chunk for as long as it took to make, which leaves the server to the bids. */
async function* paced(chunks: Download['chunks']) {
  let startedMs = performance.now();
  for await (const chunk of chunks) {
    const workedMs = performance.now() - startedMs;
    yield chunk;
    await sleep(workedMs);
    startedMs = performance.now();
  }
}

/** Returns the function that streams a file to a buyer, who may have only a few under way. */
export function downloads() {
  const underWay = new Set<{ buyerId: string; reply: FastifyReply }>();
  return (buyerId: string, reply: FastifyReply, { name, format, chunks }: Download) => {
    for (const download of underWay) {
      const { writableEnded, destroyed } = download.reply.raw;
      if (writableEnded || destroyed) underWay.delete(download);
    }
    if ([...underWay].filter((other) => other.buyerId === buyerId).length >= DOWNLOADS_AT_ONCE) {
      throw new Refusal(429, 'too_many_downloads', 'wait for your other downloads to finish');
    }
    underWay.add({ buyerId, reply });
    return reply
      .type(contentTypes[format])
      .header('content-disposition', `attachment; filename="${name}.${format}"`)
      .header('access-control-expose-headers', 'content-disposition')
      .send(Readable.from(paced(chunks), { objectMode: false }));
  };
}
