import type { MarketDetails } from '@fruit-auction/contract';
import type { Context } from '../context';
import { only } from '../db/database';
import { market } from '../db/schema/market';

export async function readMarketDetails({ db }: Context): Promise<MarketDetails> {
  const { name, address, gstNo, phone } = only(await db.select().from(market));
  return { name, address, gstNo, phone };
}
