import { plainRupees } from '@fruit-auction/contract';
import { stringify } from 'csv-stringify/sync';

/** Without this mark, Excel reads UTF-8 as a Windows code page and garbles Devanagari. */
const BYTE_ORDER_MARK = '\uFEFF';

export type Cell = string | number | bigint | null;

/** Written as plain rupees. As text, a negative amount would be escaped like a formula. */
export const rupees = (paise: number): Cell => BigInt(paise);

export function csvRows(rows: Cell[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: { bigint: (paise) => plainRupees(Number(paise)) },
  });
}

export const csvHeader = (titles: string[]) => BYTE_ORDER_MARK + csvRows([titles]);
