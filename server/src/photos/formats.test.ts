import { readdir } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { photoForm, plainPicture } from '../../test/lot-photo';
import { openMarket } from '../../test/market';
import { drawLotPhoto } from '../demo/art/draw-lot-photo';
import { createRandom } from '../demo/random';
import { incomingDir } from './files';

const market = await openMarket();
afterAll(market.close);
const operator = await market.operator();

const download = async (url) => Buffer.from(await (await fetch(market.url + url)).arrayBuffer());

async function accept(bytes) {
  const lot = await market.lot({ photos: 0 });
  const image = await operator.post(`/lots/${lot.id}/images`, photoForm(await bytes));
  const urls = [image.url, image.galleryUrl, image.thumbnailUrl];
  const [full, gallery, thumbnail] = await Promise.all(urls.map(download));
  return { image, full, gallery, thumbnail };
}

/** The stored numbers, as a viewer with no colour management would show them. */
async function colourAt(jpeg, across = 0.5, down = 0.5) {
  const { data, info } = await sharp(jpeg, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel = Math.floor(info.height * down) * info.width + Math.floor(info.width * across);
  return [...data.subarray(pixel * 3, pixel * 3 + 3)];
}

function expectColour(actual, expected, tolerance = 8) {
  const distance = Math.max(...expected.map((value, index) => Math.abs(value - actual[index])));
  expect(distance, `${actual} should be near ${expected}`).toBeLessThanOrEqual(tolerance);
}

function fromPixels(width, height, colourOf) {
  const data = Buffer.alloc(width * height * 3);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(colourOf(x, y), (y * width + x) * 3);
  }
  return sharp(data, { raw: { width, height, channels: 3 } });
}

function noise(edge) {
  const random = createRandom(edge);
  return fromPixels(edge, edge, () => [0, 0, 0].map(() => random.pick([0, 255])));
}

const colours = { R: [255, 0, 0], G: [0, 255, 0], B: [0, 0, 255], W: [255, 255, 255] };

// How a camera stores a picture whose corners, seen upright, read RG over BW.
test.each([
  [1, 'RGBW'],
  [2, 'GRWB'],
  [3, 'WBGR'],
  [4, 'BWRG'],
  [5, 'RBGW'],
  [6, 'GWRB'],
  [7, 'WGBR'],
  [8, 'BRWG'],
])('EXIF orientation %i comes out upright in every size', async (orientation, stored) => {
  const [width, height] = orientation < 5 ? [120, 80] : [80, 120];
  const corner = (x, y) => colours[stored[(y < height / 2 ? 0 : 2) + (x < width / 2 ? 0 : 1)]];
  const { image, ...sizes } = await accept(
    fromPixels(width, height, corner).withMetadata({ orientation }).jpeg().toBuffer(),
  );
  expect([image.width, image.height]).toEqual([120, 80]);
  for (const jpeg of Object.values(sizes)) {
    for (const [index, name] of [...'RGBW'].entries()) {
      const colour = await colourAt(jpeg, index % 2 ? 0.75 : 0.25, index < 2 ? 0.25 : 0.75);
      expectColour(colour, colours[name], 16);
    }
  }
});

const apple = () => plainPicture({ r: 200, g: 60, b: 50 });
const clear = () => plainPicture('black').ensureAlpha(0);

test.each([
  ['progressive JPEG', () => apple().jpeg({ progressive: true }), [200, 60, 50]],
  ['Display P3 JPEG', () => apple().withIccProfile('p3').jpeg(), [200, 60, 50]],
  ['CMYK JPEG', () => apple().withIccProfile('cmyk').jpeg(), [200, 60, 50], 20],
  ['CMYK JPEG with no profile', () => apple().toColourspace('cmyk').jpeg(), [200, 60, 50], 20],
  ['greyscale JPEG', () => plainPicture('#777').toColourspace('b-w').jpeg(), [119, 119, 119]],
  ['16-bit PNG', () => apple().toColourspace('rgb16').png(), [200, 60, 50]],
  ['transparent PNG', () => clear().png(), colours.W],
  ['transparent greyscale PNG', () => clear().toColourspace('b-w').png(), colours.W],
  ['WebP', () => apple().webp(), [200, 60, 50]],
  ['transparent WebP', () => clear().webp(), colours.W],
])('a %s becomes an sRGB JPEG of the same colour', async (_name, make, colour, tolerance) => {
  const { full } = await accept(make().toBuffer());
  expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
  expectColour(await colourAt(full), colour, tolerance);
});

test('location and all other metadata are stripped', async () => {
  const original = await apple()
    .withExif({ IFD0: { Make: 'SecretPhone' }, IFD3: { GPSLatitude: '28/1 42/1 0/1' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SecretPlace</x:xmpmeta>')
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();
  expect(original.includes('SecretPhone') && original.includes('SecretPlace')).toBe(true);
  const { full, gallery, thumbnail } = await accept(original);
  for (const jpeg of [full, gallery, thumbnail]) {
    const { exif, xmp, icc, iptc } = await sharp(jpeg).metadata();
    expect([exif, xmp, icc, iptc].filter(Boolean)).toEqual([]);
    expect(jpeg.includes('Secret')).toBe(false);
  }
});

test.each([
  [4000, 3000, 1600, 1200],
  [1800, 3200, 900, 1600],
  [640, 480, 640, 480],
  [8000, 2, 1600, 1],
  [1, 1, 1, 1],
])('%i×%i is stored at %i×%i', async (width, height, ...expected) => {
  const { image, full } = await accept(plainPicture('red', width, height).jpeg().toBuffer());
  const stored = await sharp(full).metadata();
  expect([stored.width, stored.height]).toEqual(expected);
  expect([image.width, image.height]).toEqual(expected);
});

test('a thumbnail is at most 25 KB, even of noise, and the placeholder is tiny', async () => {
  const crate = { fruit: 'Apple', variety: 'Royal Delicious', grade: 'B', size: 'S' };
  const drawn = drawLotPhoto({ ...crate, view: 'open_crate', seed: 1 });
  for (const bytes of [drawn, noise(200).png().toBuffer(), noise(440).png().toBuffer()]) {
    const { image, thumbnail } = await accept(bytes);
    expect(thumbnail.length).toBeLessThanOrEqual(25_000);
    expect(image.placeholder.length).toBeLessThan(300);
    const tiny = Buffer.from(image.placeholder.split(',')[1], 'base64');
    expect((await sharp(tiny).metadata()).width).toBe(12);
  }
});

const cutShort = async (image) => {
  const bytes = await image.toBuffer();
  return bytes.subarray(0, Math.floor(bytes.length * 0.8));
};

async function pngClaiming(width, height) {
  const png = await apple().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

async function jpegOfSize(bytes) {
  const jpeg = await apple().jpeg().toBuffer();
  return Buffer.concat([jpeg], bytes);
}

const MB = 1024 * 1024;
const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

test.each([
  ['an empty file', () => Buffer.alloc(0), 'photo_unsupported'],
  ['a PDF', () => Buffer.from('%PDF-1.7 and so on'), 'photo_unsupported'],
  ['an SVG', () => Buffer.from(svg), 'photo_unsupported'],
  ['a GIF', () => apple().gif().toBuffer(), 'photo_unsupported'],
  ['a TIFF', () => apple().tiff().toBuffer(), 'photo_unsupported'],
  ['a JPEG signature alone', () => Buffer.from('ffd8ffe0', 'hex'), 'photo_damaged'],
  ['a truncated JPEG', () => cutShort(noise(200).jpeg()), 'photo_damaged'],
  [
    'a truncated progressive JPEG',
    () => cutShort(noise(200).jpeg({ progressive: true })),
    'photo_damaged',
  ],
  ['a truncated PNG', () => cutShort(noise(200).png()), 'photo_damaged'],
  ['a truncated WebP', () => cutShort(noise(200).webp()), 'photo_damaged'],
  ['111 megapixels', () => pngClaiming(11_100, 10_000), 'photo_too_many_pixels'],
  ['a byte over 25 MB', () => jpegOfSize(25 * MB + 1), 'photo_too_large'],
  ['40 MB', () => jpegOfSize(40 * MB), 'photo_too_large'],
])('%s is refused, and nothing is kept', async (_name, make, code) => {
  const lot = await market.lot({ photos: 0 });
  const reply = await operator.send('POST', `/lots/${lot.id}/images`, photoForm(await make()));
  expect(reply.body.code).toBe(code);
  expect((await operator.get(`/lots/${lot.id}`)).images).toEqual([]);
  expect(await readdir(incomingDir(market.ctx))).toEqual([]);
});

test('a file of exactly 25 MB is accepted', async () => {
  expect((await accept(jpegOfSize(25 * MB))).image.width).toBe(80);
});

test('a request with no file where one belongs says where to put it', async () => {
  const path = `/lots/${(await market.lot()).id}/images`;
  const misplaced = photoForm(await apple().jpeg().toBuffer(), 'photo.jpg', 'picture');
  for (const body of [{}, new FormData(), misplaced]) {
    expect((await operator.send('POST', path, body)).body.code).toBe('photo_missing');
  }
});

test.each([
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', 'not multipart at all'],
  [
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nnever ends',
  ],
])('a malformed %s body is a 400 (%#)', async (type, body) => {
  const response = await fetch(`${market.url}/api/v1/lots/${(await market.lot()).id}/images`, {
    method: 'POST',
    headers: { authorization: `Bearer ${await operator.accessToken()}`, 'content-type': type },
    body,
  });
  expect(response.status).toBe(400);
});
