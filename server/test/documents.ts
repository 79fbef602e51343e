import { execFileSync, spawnSync } from 'node:child_process';
import { parse } from 'csv-parse/sync';

export const readCsv = (bytes: Buffer): Record<string, string>[] =>
  parse(bytes, { bom: true, columns: true });

/** `-12.50` as -1250. Throws unless the text is a plain number with two decimals. */
export function paiseOf(rupees: string): number {
  if (!/^-?\d+\.\d\d$/.test(rupees)) throw new Error(`"${rupees}" is not a plain amount`);
  return Number(rupees.replace('.', ''));
}

/** Tests that read a PDF back need poppler-utils. */
export const canReadPdf = spawnSync('pdftotext', ['-v']).error === undefined;

const pdftotext = (bytes: Buffer, mode: string) =>
  execFileSync('pdftotext', [mode, '-', '-'], { input: bytes, encoding: 'utf8' });

/** With single spaces, and one line for each printed line. */
export const pdfText = (bytes: Buffer) => pdftotext(bytes, '-layout').replace(/ +/g, ' ');

/** Each word's box, in points. */
export function pdfWords(bytes: Buffer) {
  const words = pdftotext(bytes, '-bbox').matchAll(
    /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g,
  );
  return [...words].map(([, left, top, right, bottom, text]) => ({
    text,
    left: Number(left),
    top: Number(top),
    right: Number(right),
    bottom: Number(bottom),
  }));
}
