import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';

/** Each has a Noto Sans package, and the same name in Unicode. */
const INDIAN_SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];

const faces = {
  body: { latin: 'Plus Jakarta Sans', weight: '400Regular' },
  strong: { latin: 'Plus Jakarta Sans', weight: '700Bold' },
  heading: { latin: 'Space Grotesk', weight: '700Bold' },
};
export type Face = keyof typeof faces;

// Group n catches a word in script n, with its marks and joiners. The rest is Latin.
const indian = INDIAN_SCRIPTS.map((script) => `\\p{Script=${script}}`);
const RUN = new RegExp(
  [
    ...indian.map((letter) => `((?:${letter}|[।॥])(?:${letter}|[\\p{M}\\p{Join_Control}।॥])*)`),
    `[^${indian.join('')}।॥]+`,
  ].join('|'),
  'gu',
);

const packaged = createRequire(import.meta.url);
const opened = new Map<string, Font>();

/** Documents share fonts: parsing them again would hold up bids for every bill. */
function openFont(family: string, weight: string): Font {
  const folder = family.toLowerCase().replaceAll(' ', '-');
  const file = `@expo-google-fonts/${folder}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`;
  const font = opened.get(file) ?? (create(readFileSync(packaged.resolve(file))) as Font);
  opened.set(file, font);
  return font;
}

/** Cuts a line wherever its script changes, since PDFKit has no fallback from font to font. */
export function fontRuns(line: string, face: Face): { text: string; font: Font }[] {
  const { latin, weight } = faces[face];
  return [...line.matchAll(RUN)].map(([text, ...groups]) => {
    const script = INDIAN_SCRIPTS[groups.findIndex(Boolean)];
    return { text, font: openFont(script ? `Noto Sans ${script}` : latin, weight) };
  });
}
