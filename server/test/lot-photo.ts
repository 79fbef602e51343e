import { randomUUID } from 'node:crypto';
import type { Context } from '../src/context';
import { lotImages } from '../src/db/schema/photos';

export async function attachPhoto(ctx: Context, lotId: string, position: number) {
  await ctx.db.insert(lotImages).values({
    lotId,
    position,
    path: randomUUID(),
    width: 4,
    height: 3,
    placeholder: '',
    createdAt: ctx.clock.now(),
  });
}
