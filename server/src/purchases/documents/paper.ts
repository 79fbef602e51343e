import PDFDocument from 'pdfkit';
import { Typesetter, type TextStyle } from './typesetter';

const INK = '#09090B';
const MUTED = '#52525B';
const HAIRLINE = '#D4D4D8';

const styles = {
  title: { face: 'heading', size: 28, colour: INK },
  heading: { face: 'heading', size: 15, colour: INK },
  label: { face: 'strong', size: 7.5, colour: MUTED },
  strong: { face: 'strong', size: 10, colour: INK },
  body: { face: 'body', size: 10, colour: INK },
  small: { face: 'body', size: 8.5, colour: INK },
  smallStrong: { face: 'strong', size: 8.5, colour: INK },
  note: { face: 'body', size: 8.5, colour: MUTED },
} as const satisfies Record<string, TextStyle>;

// A4, in points.
const PAGE = { width: 595.28, height: 841.89, margin: 44 };
const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
const CONTENT_END = PAGE.height - PAGE.margin - 16;
const COLUMN_GAP = 10;
const LINE_HEIGHT = 1.45;

export type Paragraph = [text: string | null, style: keyof typeof styles];

export interface Column {
  /** In points. Columns without one share the rest of the page. */
  width?: number;
  alignRight?: boolean;
  /** Shrinks to fit: an amount must never break across lines. */
  oneLine?: boolean;
}

interface SetLine {
  text: string;
  style: TextStyle;
  x: number;
  top: number;
}

/** An A4 document written from top to bottom in rows, which hands over its bytes as it goes. */
export class Paper {
  /** Called at the top of each page after the first. */
  onNewPage = () => {};
  private readonly pdf: PDFKit.PDFDocument;
  private readonly type: Typesetter;
  private y = PAGE.margin;
  private pageNo = 1;

  constructor(private readonly title: string) {
    this.pdf = new PDFDocument({ size: 'A4', margin: 0, lang: 'en-IN', info: { Title: title } });
    this.type = new Typesetter(this.pdf);
  }

  space(points: number): void {
    this.y += points;
  }

  rule(weight: 'hairline' | 'bold' = 'hairline'): void {
    this.pdf
      .moveTo(PAGE.margin, this.y)
      .lineTo(PAGE.width - PAGE.margin, this.y)
      .lineWidth(weight === 'bold' ? 1.2 : 0.5)
      .stroke(weight === 'bold' ? INK : HAIRLINE);
  }

  /** One cell for each column. A row that does not fit moves whole to the next page. */
  row(columns: readonly Column[], cells: readonly Paragraph[][], padding = 0): void {
    const lines = this.set(columns, cells);
    const height = Math.max(0, ...lines.map((line) => line.top + line.style.size * LINE_HEIGHT));
    if (this.y + height + 2 * padding > CONTENT_END) this.turnPage();
    this.draw(lines, this.y + padding);
    this.y += height + 2 * padding;
  }

  /** The bytes of the pages finished since the last call. */
  *take(): Generator<Uint8Array> {
    const bytes = this.pdf.read() as Buffer | null;
    if (bytes) yield bytes;
  }

  async *finish(): AsyncGenerator<Uint8Array> {
    this.drawFooter();
    this.pdf.end();
    yield* this.pdf as AsyncIterable<Buffer>;
  }

  private set(columns: readonly Column[], cells: readonly Paragraph[][]): SetLine[] {
    const taken = columns.reduce((sum, { width = 0 }) => sum + width + COLUMN_GAP, -COLUMN_GAP);
    const share = (CONTENT_WIDTH - taken) / columns.filter(({ width }) => !width).length;
    const lines: SetLine[] = [];
    let left = PAGE.margin;
    columns.forEach(({ width = share, alignRight, oneLine }, index) => {
      let top = 0;
      for (const [paragraph, styleName] of cells[index] ?? []) {
        if (!paragraph) continue;
        const style: TextStyle = { ...styles[styleName] };
        if (oneLine) style.size *= Math.min(1, width / this.type.widthOf(paragraph, style));
        for (const text of oneLine ? [paragraph] : this.type.wrap(paragraph, style, width)) {
          const indent = alignRight ? width - this.type.widthOf(text, style) : 0;
          lines.push({ text, style, x: left + indent, top });
          top += style.size * LINE_HEIGHT;
        }
      }
      left += width + COLUMN_GAP;
    });
    return lines;
  }

  private draw(lines: readonly SetLine[], y: number): void {
    for (const { text, style, x, top } of lines) {
      this.type.draw(text, style, x, y + top + style.size * 1.1);
    }
  }

  private drawFooter(): void {
    const cells: Paragraph[][] = [[[this.title, 'note']], [[`Page ${this.pageNo}`, 'note']]];
    this.draw(this.set([{}, { width: 80, alignRight: true }], cells), CONTENT_END + 12);
  }

  private turnPage(): void {
    this.drawFooter();
    this.pdf.addPage();
    this.pageNo += 1;
    this.y = PAGE.margin;
    this.onNewPage();
  }
}
