import { randomUUID } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { photoForm, plainPicture } from '../../test/lot-photo';
import { openMarket } from '../../test/market';
import { inTransaction } from '../context';
import { lots } from '../db/schema/catalogue';
import { incomingDir } from './files';
import { copyLotPhotos, deleteLotPhotos } from './lot-photos';
import { renderPhoto } from './render';
import { releasePhotoFiles, storePhoto, sweepPhotoFiles } from './storage';
import { createWorkLine } from './work-line';

const market = await openMarket();
afterAll(market.close);
const operator = await market.operator();
const jpeg = await plainPicture().jpeg().toBuffer();

const upload = (lot, { query = '', key, bytes = jpeg, as = operator } = {}) =>
  as.send(
    'POST',
    `/lots/${lot.id}/images${query}`,
    photoForm(bytes),
    key && { 'idempotency-key': key },
  );
const imagesOf = async (lot) => (await operator.get(`/lots/${lot.id}`)).images;
const idsOf = (images) => images.map(({ id }) => id);
const statusOf = async (url) => (await fetch(market.url + url)).status;

async function fileCount() {
  const options = { recursive: true, withFileTypes: true };
  const entries = await readdir(market.ctx.config.photoDir, options);
  return entries.filter((entry) => entry.isFile()).length;
}

test('a photo is listed with its label and time, and served under our name for ever', async () => {
  const lot = await market.lot({ photos: 0 });
  const form = photoForm(jpeg, '../../my holiday.html');
  const image = await operator.post(`/lots/${lot.id}/images?label=cut_fruit`, form);
  expect(image).toMatchObject({
    label: 'cut_fruit',
    createdAt: market.ctx.clock.now().toISOString(),
  });
  expect(await imagesOf(lot)).toEqual([image]);
  for (const url of [image.url, image.galleryUrl, image.thumbnailUrl]) {
    expect(url).not.toContain('holiday');
    const { headers } = await fetch(market.url + url);
    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
  }
});

test.each([`${randomUUID()}-full.jpg`, '..%2Fincoming', 'incoming'])(
  'the unknown file %s is a 404 that is not cached',
  async (name) => {
    const reply = await market.anonymous.send('GET', `/photos/${name}`);
    expect([reply.status, reply.headers.get('cache-control')]).toEqual([404, 'no-store']);
  },
);

test('twelve uploads at once store six photos and leave no other file', async () => {
  const lot = await market.lot({ photos: 0 });
  const before = await fileCount();
  const replies = await Promise.all(Array.from({ length: 12 }, () => upload(lot)));
  expect(replies.filter(({ status }) => status === 201)).toHaveLength(6);
  expect(replies.filter(({ body }) => body.code === 'photo_limit')).toHaveLength(6);
  expect(await imagesOf(lot)).toHaveLength(6);
  expect(await fileCount()).toBe(before + 18);
});

test('a repeated key gives the first photo, even once that photo has filled the lot', async () => {
  const lot = await market.lot({ photos: 5 });
  const before = await fileCount();
  const key = randomUUID();
  const twins = await Promise.all([upload(lot, { key }), upload(lot, { key })]);
  const late = await upload(lot, { key });
  expect([...twins, late].map(({ status }) => status)).toEqual([201, 201, 201]);
  expect([twins[1].body, late.body]).toEqual([twins[0].body, twins[0].body]);
  expect(await fileCount()).toBe(before + 3);

  const bytes = await plainPicture('green').jpeg().toBuffer();
  expect((await upload(lot, { key, bytes })).body.code).toBe('idempotency_mismatch');
});

test('a client may name its photo, but not after one that exists', async () => {
  const [lot, other] = [await market.lot({ photos: 0 }), await market.lot({ photos: 0 })];
  const imageId = randomUUID();
  expect((await upload(lot, { query: `?imageId=${imageId}` })).body.id).toBe(imageId);
  expect((await upload(other, { query: `?imageId=${imageId}` })).status).toBe(409);
  expect(idsOf(await imagesOf(lot))).toEqual([imageId]);
});

test('a retake keeps the place and label, works on a full lot and removes the old files', async () => {
  const lot = await market.lot({ photos: 6 });
  const before = await imagesOf(lot);
  await operator.patch(`/lots/${lot.id}/images/${before[2].id}`, { label: 'defects' });
  const { body: retake } = await upload(lot, { query: `?replaces=${before[2].id}` });
  expect(retake.label).toBe('defects');
  expect(idsOf(await imagesOf(lot))).toEqual(idsOf(before).with(2, retake.id));
  expect(await statusOf(before[2].url)).toBe(404);
});

test('an order must name exactly the photos that the lot has', async () => {
  const lot = await market.lot({ photos: 3 });
  const [a, b, c] = idsOf(await imagesOf(lot));
  const order = (imageIds) => operator.send('PUT', `/lots/${lot.id}/images/order`, { imageIds });
  expect(idsOf((await order([c, a, b])).body.images)).toEqual([c, a, b]);
  for (const stale of [
    [a, b],
    [a, a, b],
    [a, b, randomUUID()],
  ]) {
    expect((await order(stale)).body.code).toBe('photos_changed');
  }
  const { body: added } = await upload(lot);
  expect(idsOf(await imagesOf(lot))).toEqual([c, a, b, added.id]);
});

test('deleting a photo leaves no file, and can be repeated', async () => {
  const lot = await market.lot({ photos: 0 });
  const before = await fileCount();
  const { body: image } = await upload(lot);
  expect(await operator.delete(`/lots/${lot.id}/images/${image.id}`)).toEqual({ images: [] });
  expect(await operator.delete(`/lots/${lot.id}/images/${image.id}`)).toEqual({ images: [] });
  expect(await fileCount()).toBe(before);
});

test("a photo cannot be changed through another lot's address", async () => {
  const [lot, other] = [await market.lot(), await market.lot()];
  const images = await imagesOf(lot);
  const path = `/lots/${other.id}/images/${images[0].id}`;
  await operator.send('PATCH', path, { label: 'stack' });
  await operator.send('DELETE', path);
  await upload(other, { query: `?replaces=${images[0].id}` });
  expect(await imagesOf(lot)).toEqual(images);
});

async function everyChange(lot, as) {
  const [image] = await imagesOf(lot);
  const replies = [
    await upload(lot, { as }),
    await upload(lot, { as, query: `?replaces=${image.id}` }),
    await as.send('PUT', `/lots/${lot.id}/images/order`, { imageIds: [image.id] }),
    await as.send('PATCH', `/lots/${lot.id}/images/${image.id}`, { label: 'stack' }),
    await as.send('DELETE', `/lots/${lot.id}/images/${image.id}`),
  ];
  expect(await imagesOf(lot)).toEqual([image]);
  expect(await statusOf(image.url)).toBe(200);
  return [...new Set(replies.map(({ body }) => body.code))];
}

test("only the mandi's own operators change photos", async () => {
  const lot = await market.lot();
  const stranger = await market.operator({ mandiId: (await market.mandi({ name: 'Vashi' })).id });
  for (const person of [stranger, await market.buyer(), await market.admin()]) {
    expect(await everyChange(lot, person)).toEqual(['forbidden']);
  }
  expect(await everyChange(lot, market.anonymous)).toEqual(['unauthorised']);
});

test('the photos of a live or sold lot never change', async () => {
  expect(await everyChange(await market.liveLot(), operator)).toEqual(['photos_frozen']);
  const sold = await market.sell(await market.buyer());
  expect(await everyChange(sold, operator)).toEqual(['photos_frozen']);
});

test('shared files last until the last lot that shows them lets go', async () => {
  const [original, copy] = [await market.lot(), await market.lot({ photos: 0 })];
  await copyLotPhotos(market.ctx, original.id, copy.id);
  const [image] = await imagesOf(original);
  expect(await imagesOf(copy)).toMatchObject([{ url: image.url, createdAt: image.createdAt }]);

  for (const [lot, status] of [
    [copy, 200],
    [original, 404],
  ]) {
    const paths = await inTransaction(market.ctx, (tx) => deleteLotPhotos(tx, lot.id));
    await releasePhotoFiles(market.ctx, paths);
    expect(await statusOf(image.url)).toBe(status);
  }
});

test('the sweep removes what a crash left, and nothing in use or under way', async () => {
  const { ctx } = market;
  const [kept, deleted] = [await market.lot(), await market.lot()];
  const before = await fileCount();
  await inTransaction(ctx, (tx) => deleteLotPhotos(tx, deleted.id));
  await ctx.db.delete(lots).where(eq(lots.id, deleted.id));
  await storePhoto(ctx, await renderPhoto(jpeg));
  await writeFile(join(incomingDir(ctx), 'under-way'), 'x');
  await writeFile(join(incomingDir(ctx), 'abandoned'), 'x');
  await utimes(join(incomingDir(ctx), 'abandoned'), 0, 0);

  await sweepPhotoFiles.run(ctx);
  expect(await fileCount()).toBe(before + 3 + 1);
  await market.advance(3_600_001);
  await sweepPhotoFiles.run(ctx);
  expect(await fileCount()).toBe(before - 3 + 1);
  expect(await statusOf((await imagesOf(kept))[0].url)).toBe(200);
});

test('image work runs one at a time, outlives a failure and refuses a line too long', async () => {
  const inLine = createWorkLine(3);
  const events = [];
  const task = (name) => async () => {
    events.push(`start ${name}`);
    await new Promise(setImmediate);
    events.push(`end ${name}`);
    if (name === 'a') throw new Error('damaged');
  };
  const results = await Promise.allSettled([...'abcd'].map((name) => inLine(task(name))));
  expect(results.map(({ reason }) => reason?.status)).toEqual([
    undefined,
    undefined,
    undefined,
    429,
  ]);
  await inLine(task('e'));
  expect(events).toEqual([...'abce'].flatMap((name) => [`start ${name}`, `end ${name}`]));
});
