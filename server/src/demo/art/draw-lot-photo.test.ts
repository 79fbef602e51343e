import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawLotPhoto, FRUIT_VARIETIES, PHOTO_VIEWS } from './draw-lot-photo';

const lot = {
  fruit: 'Apple',
  variety: 'Kinnaur',
  grade: 'A',
  size: 'M',
  view: 'open_crate',
  seed: 7,
};
const thumbnail = async (change) =>
  sharp(await drawLotPhoto({ ...lot, ...change }))
    .resize(100)
    .raw()
    .toBuffer();

describe('drawLotPhoto', { timeout: 60_000 }, () => {
  it('gives the same bytes for the same request', async () => {
    expect((await drawLotPhoto(lot)).equals(await drawLotPhoto(lot))).toBe(true);
  });

  it.each(Object.entries(FRUIT_VARIETIES))('draws every view of %s', async (fruit, [variety]) => {
    for (const view of PHOTO_VIEWS) {
      const photo = await drawLotPhoto({ ...lot, fruit, variety, view });
      expect(await sharp(photo).metadata()).toMatchObject({
        format: 'jpeg',
        width: 1200,
        height: 900,
      });
    }
  });

  it.each([
    { fruit: 'Orange', variety: 'Nagpur' },
    { variety: 'Golden Delicious' },
    { grade: 'C' },
    { size: 'XL' },
    { seed: 8 },
  ])('shows %o in a thumbnail', async (change) => {
    const [before, after] = await Promise.all([thumbnail({}), thumbnail(change)]);
    const difference = before.reduce(
      (sum, level, index) => sum + Math.abs(level - after[index]),
      0,
    );
    expect(difference / before.length).toBeGreaterThan(5);
  });
});
