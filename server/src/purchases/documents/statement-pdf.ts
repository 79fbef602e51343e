import { setImmediate as nextTurn } from 'node:timers/promises';
import { formatRupees, istDay } from '@fruit-auction/contract';
import type { Download } from './downloads';
import { amountColumn, buyerBlock, headings, letterhead, printedDay } from './letterhead';
import { Paper, type Column, type Paragraph } from './paper';
import type { Statement, StatementLine } from './statement';

const columns: Column[] = [
  { width: 54, oneLine: true },
  {},
  amountColumn(74),
  amountColumn(74),
  amountColumn(80),
];

const standing = (paise: number) =>
  paise < 0 ? `Advance ${formatRupees(-paise)}` : formatRupees(paise);

function tableHead(paper: Paper) {
  paper.row(columns, headings('DATE', 'PARTICULARS', 'DEBIT', 'CREDIT', 'BALANCE'), 6);
  paper.rule('bold');
}

function entryRow(paper: Paper, line: StatementLine) {
  const side = (paise: number): Paragraph[] => [[paise ? formatRupees(paise) : null, 'small']];
  const reference = line.kind === 'purchase' ? `Bill ${line.reference}` : line.reference;
  const cells: Paragraph[][] = [
    [[printedDay(istDay(line.createdAt)), 'small']],
    [
      [line.particulars, 'small'],
      [reference ?? (line.kind === 'adjustment' ? 'Adjustment' : null), 'note'],
    ],
    side(line.debitPaise),
    side(line.creditPaise),
    [[formatRupees(line.balancePaise), 'small']],
  ];
  paper.row(columns, cells, 4);
  paper.rule();
}

function summaryRow(paper: Paper, day: string, label: string, amounts: (number | null)[]) {
  const texts = [
    day && printedDay(day),
    label,
    ...amounts.map((paise) => (paise === null ? null : formatRupees(paise))),
  ];
  paper.row(
    columns,
    texts.map((text) => [[text, 'smallStrong']]),
    6,
  );
  paper.rule();
}

async function* write(statement: Statement) {
  const { from, to, openingPaise, closingPaise } = statement;
  const period = `${printedDay(from)} to ${printedDay(to)}`;
  const paper = new Paper(`Statement, ${period}`);
  letterhead(paper, statement.market, [
    ['STATEMENT', 'title'],
    [period, 'strong'],
  ]);
  await nextTurn();
  const closing: Paragraph[] = [
    ['CLOSING BALANCE', 'label'],
    [standing(closingPaise), 'heading'],
  ];
  paper.row([{}, amountColumn(180)], [buyerBlock(statement.buyer), closing], 20);
  tableHead(paper);
  paper.onNewPage = () => tableHead(paper);
  summaryRow(paper, from, 'Opening balance', [null, null, openingPaise]);

  let [debitPaise, creditPaise] = [0, 0];
  for await (const lines of statement.pages) {
    for (const line of lines) {
      entryRow(paper, line);
      debitPaise += line.debitPaise;
      creditPaise += line.creditPaise;
      yield* paper.take();
      // Typesetting shares a thread with bidding, so it gives way after every row.
      await nextTurn();
    }
  }
  summaryRow(paper, '', 'Total for the period', [debitPaise, creditPaise]);
  summaryRow(paper, to, 'Closing balance', [null, null, closingPaise]);
  paper.onNewPage = () => {};
  paper.row([{}], [[['A balance below zero is an advance. Dates are in IST.', 'note']]], 10);
  yield* paper.finish();
}

export function statementPdf(statement: Statement): Download {
  return { name: statement.name, format: 'pdf', chunks: write(statement) };
}
