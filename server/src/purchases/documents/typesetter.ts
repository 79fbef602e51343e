import type { Font } from 'fontkit';
import { fontRuns, type Face } from './fonts';

export interface TextStyle {
  face: Face;
  size: number;
  colour: string;
}

/** Wider than the Latin font's own space, which all but vanishes in small print. */
const SPACE_EM = 0.26;
const REMEMBERED_WORDS = 2000;

const graphemes = new Intl.Segmenter('hi');

/**
 * Long figures are tabular. Naming a feature also keeps them out of PDFKit's cache of words, which
 * would otherwise grow with every amount and bill number of a statement.
 */
function featuresOf(word: string): PDFKit.Mixins.OpenTypeFeatures[] | undefined {
  return /\d[\d,.]{3}/.test(word) ? ['tnum'] : undefined;
}

/** Measures, wraps and draws text that may mix scripts. */
export class Typesetter {
  /** Recent words' widths at size 1: wrapping and aligning measure each several times. */
  private readonly widths = new Map<string, number>();

  constructor(private readonly pdf: PDFKit.PDFDocument) {}

  widthOf(line: string, style: TextStyle): number {
    return this.place(line, style).width;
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
    this.pdf.fillColor(style.colour);
    for (const { text, font, offset } of this.place(line, style).runs) {
      this.use(font, style.size).text(text, x + offset, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
        features: featuresOf(text),
      });
    }
  }

  private use(font: Font, size: number) {
    // PDFKit takes an open font, although its types do not say so.
    return this.pdf.font(font as unknown as Buffer, size);
  }

  private measure(text: string, font: Font, face: Face): number {
    if (this.widths.size >= REMEMBERED_WORDS) this.widths.clear();
    const key = `${face} ${text}`;
    const width =
      this.widths.get(key) ?? this.use(font, 1).widthOfString(text, { features: featuresOf(text) });
    this.widths.set(key, width);
    return width;
  }

  private place(line: string, style: TextStyle) {
    const space = SPACE_EM * style.size;
    const runs: { text: string; font: Font; offset: number }[] = [];
    let offset = -space;
    for (const word of line.split(' ')) {
      offset += space;
      for (const { text, font } of fontRuns(word, style.face)) {
        runs.push({ text, font, offset });
        offset += this.measure(text, font, style.face) * style.size;
      }
    }
    return { runs, width: offset };
  }
}
