import { photoRules } from '@fruit-auction/contract';
import sharp, { type Sharp } from 'sharp';
import type { Rendition } from './files';
import { photoRefusal } from './refusals';

const GALLERY_EDGE_PX = 1000;
const PLACEHOLDER_EDGE_PX = 12;
const QUALITY = photoRules.jpegQuality * 100;
export const THUMBNAIL_BYTES = 25_000;
/** Tried in order until one fits. The last fits even pure noise. */
const THUMBNAIL_STEPS = [
  { edgePx: 440, quality: 66 },
  { edgePx: 400, quality: 56 },
  { edgePx: 360, quality: 46 },
  { edgePx: 200, quality: 40 },
];

// Each file is read once, so libvips's cache would only hold memory and deleted files.
sharp.cache(false);
// One thread, so that a photo never takes the cores that bids need.
sharp.concurrency(1);

export interface RenderedPhoto {
  jpegs: Record<Rendition, Buffer>;
  placeholder: string;
  width: number;
  height: number;
}

const damaged = () => Promise.reject(photoRefusal('photo_damaged'));

const within = (image: Sharp, edgePx: number) =>
  image.resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true });

/** Reads the header alone, so that an oversized photo is refused before it waits or is decoded. */
export async function checkPixelCount(source: string | Buffer): Promise<void> {
  const { width, height } = await sharp(source, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch(damaged);
  if (width * height > photoRules.megapixels * 1e6) throw photoRefusal('photo_too_many_pixels');
}

async function thumbnailOf(pixels: () => Sharp, step = 0): Promise<Buffer> {
  const { edgePx, quality } = THUMBNAIL_STEPS[step]!;
  const jpeg = await within(pixels(), edgePx).jpeg({ quality, mozjpeg: true }).toBuffer();
  const fits = jpeg.length <= THUMBNAIL_BYTES || step === THUMBNAIL_STEPS.length - 1;
  return fits ? jpeg : thumbnailOf(pixels, step + 1);
}

/** Every size is encoded from bare upright sRGB pixels, so no metadata can survive. */
export async function renderPhoto(source: string | Buffer): Promise<RenderedPhoto> {
  // The default, `warning`, refuses sound photos from several makes of phone.
  const upright = sharp(source, { failOn: 'error', autoOrient: true });
  const { data, info } = await within(upright, photoRules.longEdgePx)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const { width, height, channels } = info;
  const pixels = () => sharp(data, { raw: { width, height, channels } });
  const jpegOf = (image: Sharp) => image.jpeg({ quality: QUALITY, progressive: true }).toBuffer();
  const tiny = await within(pixels(), PLACEHOLDER_EDGE_PX).webp({ quality: 50 }).toBuffer();
  return {
    width,
    height,
    placeholder: `data:image/webp;base64,${tiny.toString('base64')}`,
    jpegs: {
      full: await jpegOf(pixels()),
      gallery: await jpegOf(within(pixels(), GALLERY_EDGE_PX)),
      thumbnail: await thumbnailOf(pixels),
    },
  };
}
