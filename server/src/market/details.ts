import type { MarketDetails, MarketInput } from '@fruit-auction/contract';
import { recordStaffAction } from '../admin/staff-actions';
import type { Actor, Context } from '../context';
import { only } from '../db/database';
import { market } from '../db/schema/market';
import { publish, refreshAudience } from '../live/events';

export async function readMarketDetails({ db }: Context): Promise<MarketDetails> {
  const { name, address, gstNo, phone } = only(await db.select().from(market));
  return { name, address, gstNo, phone };
}

/** The market has no id of its own, so its staff actions are filed under the nil UUID. */
const MARKET_ID = '00000000-0000-0000-0000-000000000000';

export async function saveMarketDetails(tx: Context, actor: Actor, input: MarketInput) {
  const { name, address = null, gstNo = null, phone = null } = input;
  const details = { name, address, gstNo, phone };
  await tx.db.update(market).set(details);
  await recordStaffAction(tx, actor, { action: 'market_changed', subjectId: MARKET_ID, details });
  await publish(tx, refreshAudience('everyone', 'market'));
  return details;
}
