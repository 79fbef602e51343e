import { formatNumber, parseScaled, type Parsed } from './decimal';
import { tidyLine } from './text';

export const MIN_PAYMENT_PAISE = 100_00;

/** `20705.00`: for spreadsheets and for filling an amount field. */
export function plainRupees(paise: number): string {
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** `₹11,23,000.00` */
export function formatRupees(paise: number): string {
  const [rupees, fraction] = plainRupees(Math.abs(paise)).split('.');
  return `${paise < 0 ? '-' : ''}₹${formatNumber(Number(rupees))}.${fraction}`;
}

/** Reads `410`, `410.5`, `₹ 1,23,456.00`, `Rs. 410/-` or `४१०` as paise. */
export function parseRupees(typed: string): Parsed {
  const bare = tidyLine(typed)
    .replace(/^(₹|rs\.?|inr|रु\.?)/i, '')
    .replace(/(\/[-=]|rs\.?|rupees?|रुपये|रु\.?|₹)$/i, '');
  return parseScaled(bare, 2);
}

interface Invoice {
  amountPaise: number;
  feePaise: number;
  totalPaise: number;
}

/** The fee is 1%, rounded half up. */
export function invoiceFor(pricePerCratePaise: number, crates: number): Invoice {
  const amountPaise = pricePerCratePaise * crates;
  const feePaise = Math.floor((amountPaise + 50) / 100);
  return { amountPaise, feePaise, totalPaise: amountPaise + feePaise };
}

/** Rounded half up to the paisa. The fee is not part of a ₹/kg figure. */
export function paisePerKg(amountPaise: number, netWeightKg: number): number {
  const grams = BigInt(Math.round(netWeightKg * 1000));
  return Number((BigInt(amountPaise) * 2000n + grams) / (2n * grams));
}
