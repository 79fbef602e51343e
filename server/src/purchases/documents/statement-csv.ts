import { istDay, istTime } from '@fruit-auction/contract';
import { csvHeader, csvRows, rupees } from './csv';
import type { Download } from './downloads';
import type { Statement } from './statement';

const kindWords = { purchase: 'Purchase', payment: 'Payment', adjustment: 'Adjustment' };

const balanceRow = (day: string, kind: string, paise: number) =>
  csvRows([[day, null, null, kind, null, null, null, null, rupees(paise)]]);

async function* write(statement: Statement) {
  yield csvHeader([
    'Date',
    'Time (IST)',
    'Entry no',
    'Kind',
    'Particulars',
    'Reference',
    'Debit',
    'Credit',
    'Balance',
  ]);
  yield balanceRow(statement.from, 'Opening balance', statement.openingPaise);
  for await (const lines of statement.pages) {
    yield csvRows(
      lines.map((line) => [
        istDay(line.createdAt),
        istTime(line.createdAt),
        line.entryNo,
        kindWords[line.kind],
        line.particulars,
        line.reference,
        rupees(line.debitPaise),
        rupees(line.creditPaise),
        rupees(line.balancePaise),
      ]),
    );
  }
  yield balanceRow(statement.to, 'Closing balance', statement.closingPaise);
}

export function statementCsv(statement: Statement): Download {
  return { name: statement.name, format: 'csv', chunks: write(statement) };
}
