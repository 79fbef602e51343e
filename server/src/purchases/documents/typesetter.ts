import { createRequire } from 'node:module';

const packaged = createRequire(import.meta.url);
const fontFile = (folder: string, family: string, weight: string) =>
  packaged.resolve(`@expo-google-fonts/${folder}/${weight}/${family}_${weight}.ttf`);

const devanagari = (weight: string) =>
  fontFile('noto-sans-devanagari', 'NotoSansDevanagari', weight);
const jakarta = (weight: string) => fontFile('plus-jakarta-sans', 'PlusJakartaSans', weight);

const faces = {
  body: { latin: jakarta('400Regular'), devanagari: devanagari('400Regular') },
  strong: { latin: jakarta('700Bold'), devanagari: devanagari('700Bold') },
  heading: {
    latin: fontFile('space-grotesk', 'SpaceGrotesk', '700Bold'),
    devanagari: devanagari('700Bold'),
  },
};

export interface TextStyle {
  face: keyof typeof faces;
  size: number;
  colour: string;
}

/** The capture makes `split` put each Devanagari run, with its joiners, at an odd index. */
const DEVANAGARI_RUN =
  /(\p{Script_Extensions=Devanagari}[\p{Script_Extensions=Devanagari}\p{Join_Control}]*)/u;
const graphemes = new Intl.Segmenter('hi');

/** Sets text that mixes Latin and Devanagari. PDFKit wraps in one font, and has no fallback. */
export class Typesetter {
  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  widthOf(line: string, style: TextStyle): number {
    return this.runs(line, style).reduce((width, run) => width + run.width, 0);
  }

  /** Breaks between words, and inside a word only if it is wider than a line. */
  wrap(text: string, style: TextStyle, width: number): string[] {
    const lines: string[] = [];
    let line = '';
    const add = (piece: string, gap: string) => {
      if (line === '') line = piece;
      else if (this.widthOf(line + gap + piece, style) <= width) line += gap + piece;
      else {
        lines.push(line);
        line = piece;
      }
    };
    for (const word of text.split(/\s+/).filter(Boolean)) {
      if (this.widthOf(word, style) <= width) add(word, ' ');
      else for (const { segment, index } of graphemes.segment(word)) add(segment, index ? '' : ' ');
    }
    return line === '' ? lines : [...lines, line];
  }

  draw(line: string, style: TextStyle, x: number, baseline: number): void {
    let left = x;
    for (const run of this.runs(line, style)) {
      this.pdf.font(run.font, style.size).fillColor(style.colour);
      this.pdf.text(run.text, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
      left += run.width;
    }
  }

  private runs(line: string, { face, size }: TextStyle) {
    return line.split(DEVANAGARI_RUN).flatMap((text, index) => {
      if (text === '') return [];
      const font = faces[face][index % 2 === 1 ? 'devanagari' : 'latin'];
      return { text, font, width: this.pdf.font(font, size).widthOfString(text) };
    });
  }
}
