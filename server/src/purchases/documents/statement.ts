import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  fromIst,
  istDay,
  type DayRange,
  type EntryKind,
  type MarketDetails,
  type PaymentMethod,
} from '@fruit-auction/contract';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { epochMs, queryRows } from '../../db/database';
import { buyerProfiles } from '../../db/schema/accounts';
import { ledgerEntries } from '../../db/schema/ledger';
import type { Parties } from '../../db/schema/purchases';
import { found } from '../../http/errors';
import { readMarketDetails } from '../../market/details';
import { endOfDay } from '../filter';

const ROWS_PER_QUERY = 200;

interface EntryRow {
  entryNo: number;
  createdMs: number;
  kind: EntryKind;
  debitPaise: number;
  creditPaise: number;
  balancePaise: number;
  reason: string | null;
  sale: { billNo: string; goods: string; crates: number; mandi: string } | null;
  payment: { method: PaymentMethod; reference: string | null } | null;
}

export type StatementLine = EntryRow & { particulars: string; reference: string };

export interface Statement {
  name: string;
  market: MarketDetails;
  buyer: Parties['buyer'];
  from: string;
  to: string;
  openingPaise: number;
  closingPaise: number;
  pages: AsyncIterable<StatementLine[]>;
}

const paymentWords = { online: 'Online payment', cash: 'Cash payment', bank: 'Bank transfer' };

function describe({ sale, payment, reason }: EntryRow) {
  if (sale) {
    const crates = `${sale.crates} ${sale.crates === 1 ? 'crate' : 'crates'}`;
    return { particulars: `${sale.goods}, ${crates}, ${sale.mandi}`, reference: sale.billNo };
  }
  if (!payment) return { particulars: reason ?? '', reference: '' };
  // Left bare, a long transfer number turns into 4.1E+15 in Excel, and 0042 into 42.
  const reference = payment.reference ? `Ref. ${payment.reference}` : '';
  return { particulars: paymentWords[payment.method], reference };
}

async function* readLines({ db }: Context, buyerId: string, afterNo: number, lastNo: number) {
  for (let after = afterNo; after < lastNo; after += ROWS_PER_QUERY) {
    const rows = await queryRows<EntryRow>(
      db,
      sql`
        select entry_no as "entryNo", ${epochMs(sql`created_at`)} as "createdMs", kind, reason,
          debit_paise as "debitPaise", credit_paise as "creditPaise",
          balance_paise as "balancePaise",
          (select json_build_object('billNo', bill_no, 'goods', variety || ' ' || lots.fruit,
              'crates', lots.crates, 'mandi', parties->'mandi'->>'name')
            from purchases join lots on lots.id = lot_id where purchases.id = ref_id) as sale,
          (select json_build_object('method', method,
              'reference', coalesce(reference, provider_payment_id))
            from payments where payments.id = ref_id) as payment
        from ledger_entries
        where buyer_id = ${buyerId}
          and entry_no between ${after + 1} and ${Math.min(after + ROWS_PER_QUERY, lastNo)}
        order by entry_no`,
    );
    yield rows.map((row) => ({ ...row, ...describe(row) }));
    await nextTurn();
  }
}

async function lastEntryBefore({ db }: Context, buyerId: string, instant: Date) {
  const [entry] = await db
    .select({ entryNo: ledgerEntries.entryNo, balancePaise: ledgerEntries.balancePaise })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.buyerId, buyerId), lt(ledgerEntries.createdAt, instant)))
    .orderBy(desc(ledgerEntries.entryNo))
    .limit(1);
  return entry ?? { entryNo: 0, balancePaise: 0 };
}

async function firstEntryDay({ db }: Context, buyerId: string) {
  const [entry] = await db
    .select({ createdAt: ledgerEntries.createdAt })
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.buyerId, buyerId), eq(ledgerEntries.entryNo, 1)));
  return entry && istDay(entry.createdAt);
}

/**
 * The range becomes a run of entry numbers before anything is sent. The ledger is append-only, so
 * the lines lead from the opening to the closing balance however long the download takes.
 */
export async function openStatement(
  ctx: Context,
  buyerId: string,
  range: DayRange,
): Promise<Statement> {
  const [buyer] = await ctx.db
    .select()
    .from(buyerProfiles)
    .where(eq(buyerProfiles.userId, buyerId));
  const today = istDay(ctx.clock.now());
  const to = range.to ?? (range.from && range.from > today ? range.from : today);
  const earliest = range.from ?? (await firstEntryDay(ctx, buyerId)) ?? to;
  const from = earliest < to ? earliest : to;
  const opening = await lastEntryBefore(ctx, buyerId, fromIst(from));
  const closing = await lastEntryBefore(ctx, buyerId, endOfDay(to));
  return {
    name: `statement-${from}-to-${to}`,
    market: await readMarketDetails(ctx),
    buyer: found(buyer, 'profile'),
    from,
    to,
    openingPaise: opening.balancePaise,
    closingPaise: closing.balancePaise,
    pages: readLines(ctx, buyerId, opening.entryNo, closing.entryNo),
  };
}
