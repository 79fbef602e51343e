import { setImmediate as nextTurn } from 'node:timers/promises';
import { formatNumber, formatRupees, istDay, istTime, paisePerKg } from '@fruit-auction/contract';
import type { Sale } from '../purchase-view';
import type { Download } from './downloads';
import { amountColumn, buyerBlock, headings, letterhead, printedDay } from './letterhead';
import { Paper, type Column, type Paragraph } from './paper';
import { rupeesInWords } from './rupees-in-words';

const goodsColumns = [{}, amountColumn(46), amountColumn(76), amountColumn(80), amountColumn(96)];
const sumColumns: Column[] = [{ alignRight: true }, amountColumn(140)];

function goods(paper: Paper, sale: Sale) {
  paper.row(goodsColumns, headings('GOODS', 'CRATES', 'NET WEIGHT', 'PER CRATE', 'AMOUNT'), 6);
  paper.rule();
  const perKg = formatRupees(paisePerKg(sale.amountPaise, sale.netWeightKg));
  const cells: Paragraph[][] = [
    [
      [`${sale.variety} ${sale.fruit}`, 'strong'],
      [`Lot ${sale.lotNo} · Grade ${sale.grade} · Size ${sale.size}`, 'note'],
    ],
    [[formatNumber(sale.crates), 'body']],
    [[`${formatNumber(sale.netWeightKg)} kg`, 'body']],
    [
      [formatRupees(sale.pricePerCratePaise), 'body'],
      [`${perKg}/kg`, 'note'],
    ],
    [[formatRupees(sale.amountPaise), 'body']],
  ];
  paper.row(goodsColumns, cells, 10);
  paper.rule();
}

function sums(paper: Paper, sale: Sale) {
  const line = (label: string, paise: number, style: Paragraph[1], padding: number) =>
    paper.row(sumColumns, [[[label, style]], [[formatRupees(paise), style]]], padding);
  paper.space(8);
  line('Amount', sale.amountPaise, 'body', 3);
  line('Fee (1%)', sale.feePaise, 'body', 3);
  paper.space(8);
  paper.rule('bold');
  line('TOTAL', sale.totalPaise, 'heading', 8);
  paper.row([{ alignRight: true }], [[[rupeesInWords(sale.totalPaise), 'note']]]);
}

/** Holds only what was fixed at the sale, so every copy of a bill says the same. */
async function* write(sale: Sale) {
  const { market, buyer, mandi } = sale.parties;
  const paper = new Paper(`Bill ${sale.billNo}`);
  letterhead(paper, market, [
    ['BILL', 'title'],
    [`No. ${sale.billNo}`, 'strong'],
    [`${printedDay(istDay(sale.createdAt))}, ${istTime(sale.createdAt)} IST`, 'body'],
  ]);
  await nextTurn();
  const place: Paragraph[] = [
    ['SOLD BY AUCTION AT', 'label'],
    [mandi.name, 'strong'],
    [[...new Set([mandi.city, mandi.state])].join(', '), 'body'],
  ];
  paper.row([{}, {}], [buyerBlock(buyer), place], 20);
  await nextTurn();
  goods(paper, sale);
  sums(paper, sale);
  await nextTurn();
  yield* paper.finish();
}

export function billPdf(sale: Sale): Download {
  return { name: `bill-${sale.billNo.replace('/', '-')}`, format: 'pdf', chunks: write(sale) };
}
