import type { MarketDetails } from '@fruit-auction/contract';
import type { Parties } from '../../db/schema/purchases';
import type { Column, Paper, Paragraph } from './paper';

export const amountColumn = (width: number): Column => ({ width, alignRight: true, oneLine: true });

export const headings = (...titles: string[]) =>
  titles.map((title): Paragraph[] => [[title, 'label']]);

/** `06-01-2027`, as Indian accounts write a day. */
export const printedDay = (day: string) => day.split('-').reverse().join('-');

const gstLine = (gstNo: string | null): Paragraph => [gstNo && `GSTIN ${gstNo}`, 'body'];

export function buyerBlock(buyer: Parties['buyer']): Paragraph[] {
  return [
    ['BUYER', 'label'],
    [buyer.businessName, 'strong'],
    [buyer.contactName, 'body'],
    gstLine(buyer.gstNo),
  ];
}

/** The market on the left; what the document is on the right. */
export function letterhead(paper: Paper, market: MarketDetails, identity: Paragraph[]): void {
  const addressLines = (market.address ?? '').split(/\s*[\r\n]\s*/);
  // A row cannot run over a page, so an address of very many lines is set as one paragraph.
  const address = addressLines.length > 6 ? [addressLines.join(', ')] : addressLines;
  const issuer: Paragraph[] = [
    [market.name, 'heading'],
    ...address.map((line): Paragraph => [line, 'body']),
    gstLine(market.gstNo),
    [market.phone && `Phone ${market.phone}`, 'body'],
  ];
  paper.row([{}, amountColumn(180)], [issuer, identity]);
  paper.space(16);
  paper.rule('bold');
}
