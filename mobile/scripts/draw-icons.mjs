// Draws the app's icons and splash marks into assets/. Run it after changing the mark.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const INK = '#18181B';
const PAPER = '#FAFAFA';

/** A fruit with a bolt cut out of it, on a square of 100. */
const mark = (colour) => `
  <path fill="${colour}" d="M52 21C52 9 61 2 75 2C75 14 66 21 52 21Z"/>
  <path fill="${colour}" fill-rule="evenodd"
    d="M50 25a36.5 36.5 0 1 0 0.01 0Z M55 37L33 66H48L45 86L67 57H52Z"/>`;

/** `share` is how much of the side the mark takes: Android masks all but an icon's middle. */
function draw(name, { sizePx = 1024, share, colour, ground }) {
  const side = 100 / share;
  const corner = 50 - side / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${corner} ${corner} ${side} ${side}">${mark(colour)}</svg>`;
  const picture = sharp(Buffer.from(svg));
  return (ground ? picture.flatten({ background: ground }) : picture)
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}

await Promise.all([
  draw('icon', { share: 0.66, colour: PAPER, ground: INK }),
  draw('favicon', { sizePx: 96, share: 0.84, colour: PAPER, ground: INK }),
  draw('adaptive-icon', { share: 0.46, colour: PAPER }),
  draw('notification-icon', { sizePx: 96, share: 0.92, colour: '#FFFFFF' }),
  draw('splash-light', { sizePx: 512, share: 0.8, colour: INK }),
  draw('splash-dark', { sizePx: 512, share: 0.8, colour: PAPER }),
]);
