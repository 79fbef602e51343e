import { randomUUID } from 'node:crypto';
import { financialYear, invoiceFor } from '@fruit-auction/contract';
import { sql } from 'drizzle-orm';
import { lockBuyers } from '../accounts/buyer-lock';
import type { LotRow } from '../catalogue/lot-view';
import type { Context } from '../context';
import { insertRows } from '../db/bulk';
import { only, uuidArray } from '../db/database';
import { buyerProfiles } from '../db/schema/accounts';
import { mandis } from '../db/schema/market';
import { billCounters, purchases } from '../db/schema/purchases';
import { postEntries } from '../ledger/post-entries';
import { readMarketDetails } from '../market/details';
import { searchKey } from './filter';

export type SoldLot = LotRow & { leaderId: string; pricePerCratePaise: number };

/** `26-27/000123`: within GST's 16 characters up to ten digits. */
export function billNumber(year: number, serial: number): string {
  const short = (value: number) => String(value).slice(2);
  return `${short(year)}-${short(year + 1)}/${String(serial).padStart(6, '0')}`;
}

/** Returns the first of `count` consecutive serials. */
async function takeSerials(tx: Context, year: number, count: number): Promise<number> {
  const counter = await tx.db
    .insert(billCounters)
    .values({ financialYear: year, lastSerial: count })
    .onConflictDoUpdate({
      target: billCounters.financialYear,
      set: { lastSerial: sql`${billCounters.lastSerial} + ${count}` },
    })
    .returning();
  return only(counter).lastSerial - count + 1;
}

/** Writes a purchase and its debit for each lot, in the transaction that closes them. */
export async function recordSales(tx: Context, soldLots: readonly SoldLot[]) {
  if (soldLots.length === 0) return [];
  const buyerIds = new Set(soldLots.map((lot) => lot.leaderId));
  await lockBuyers(tx, buyerIds);
  const market = await readMarketDetails(tx);
  const { userId, businessName, contactName, gstNo } = buyerProfiles;
  const buyerRows = await tx.db
    .select({ id: userId, party: { businessName, contactName, gstNo } })
    .from(buyerProfiles)
    .where(sql`${userId} = any(${uuidArray(buyerIds)})`);
  const mandiRows = await tx.db
    .select({ id: mandis.id, party: { name: mandis.name, city: mandis.city, state: mandis.state } })
    .from(mandis)
    .where(sql`${mandis.id} = any(${uuidArray(new Set(soldLots.map((lot) => lot.mandiId)))})`);
  const party = <Party>(rows: { id: string; party: Party }[], id: string) =>
    only(rows.filter((row) => row.id === id)).party;

  const createdAt = tx.clock.now();
  const year = financialYear(createdAt);
  const firstSerial = await takeSerials(tx, year, soldLots.length);
  const sales = soldLots.map((lot, index) => {
    const billNo = billNumber(year, firstSerial + index);
    const mandi = party(mandiRows, lot.mandiId);
    return {
      id: randomUUID(),
      lotId: lot.id,
      buyerId: lot.leaderId,
      pricePerCratePaise: lot.pricePerCratePaise,
      crates: lot.crates,
      ...invoiceFor(lot.pricePerCratePaise, lot.crates),
      financialYear: year,
      billSerial: firstSerial + index,
      billNo,
      parties: { market, buyer: party(buyerRows, lot.leaderId), mandi },
      mandiId: lot.mandiId,
      fruit: lot.fruit,
      grade: lot.grade,
      netWeightGrams: Math.round(lot.netWeightKg * 1000),
      searchKey: searchKey(lot.variety, lot.fruit, mandi.name, mandi.city, billNo),
      createdAt,
    };
  });
  await insertRows(tx.db, purchases, sales);
  await postEntries(
    tx,
    sales.map(({ id, buyerId, totalPaise }) => ({
      buyerId,
      kind: 'purchase',
      refId: id,
      changePaise: totalPaise,
    })),
  );
  return sales;
}
