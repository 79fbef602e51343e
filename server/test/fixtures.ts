import { randomUUID } from 'node:crypto';
import { matchKey } from '@fruit-auction/contract';
import { eq, sql } from 'drizzle-orm';
import { decodeJwt } from 'jose';
import { signAccessToken } from '../src/accounts/access-tokens';
import { openLogin } from '../src/accounts/logins';
import type { Context } from '../src/context';
import { only } from '../src/db/database';
import { buyerProfiles, logins, users } from '../src/db/schema/accounts';
import { lots, sessions } from '../src/db/schema/catalogue';
import { mandis } from '../src/db/schema/market';
import { apiClient } from './client';
import { attachPhoto } from './lot-photo';

type Fields<Table extends { $inferInsert: object }> = Partial<Table['$inferInsert']>;
type LotFields = Fields<typeof lots> & { photos?: number };

const FAR_FUTURE = new Date('2099-01-01');

/** People and lots to start a test from. Bids, sales and payments go through the API. */
export function fixtures(ctx: Context, url: string) {
  const { db, clock } = ctx;

  async function addUser(fields: Fields<typeof users>) {
    const values = { role: 'buyer' as const, email: `${randomUUID()}@example.com`, ...fields };
    return only(
      await db
        .insert(users)
        .values({ createdAt: clock.now(), ...values })
        .returning(),
    );
  }

  /** The person stays signed in however far the test moves the clock. */
  async function signIn(user: typeof users.$inferSelect) {
    const signedIn = await openLogin(ctx, user.id);
    const { loginId } = decodeJwt<{ loginId: string }>(signedIn.accessToken);
    await db.update(logins).set({ expiresAt: FAR_FUTURE }).where(eq(logins.id, loginId));
    const accessToken = () => signAccessToken(ctx, loginId);
    const client = apiClient(url, accessToken);
    const bid = (lot: { id: string }, pricePerCratePaise: number, headers = {}) =>
      client.send('POST', `/lots/${lot.id}/bids`, { pricePerCratePaise }, headers);
    return { ...user, ...client, signedIn, loginId, accessToken, bid };
  }

  async function mandi(fields: Fields<typeof mandis> = {}) {
    const values = { name: 'Azadpur Mandi', city: 'Delhi', state: 'Delhi', ...fields };
    return only(await db.insert(mandis).values(values).returning());
  }

  async function operator(fields: Fields<typeof users> = {}) {
    const mandiId = fields.mandiId ?? (await homeMandi()).id;
    return signIn(await addUser({ role: 'operator', name: 'Mandi operator', ...fields, mandiId }));
  }

  let firstMandi: ReturnType<typeof mandi> | undefined;
  const homeMandi = () => (firstMandi ??= mandi());
  const staff = new Map<string, ReturnType<typeof operator>>();
  function operatorOf(mandiId: string) {
    staff.set(mandiId, staff.get(mandiId) ?? operator({ mandiId }));
    return staff.get(mandiId)!;
  }

  async function buyer(fields: Fields<typeof buyerProfiles> = {}) {
    const user = await addUser({});
    await db.insert(buyerProfiles).values({
      userId: user.id,
      businessName: 'Test Traders',
      contactName: 'Test Buyer',
      homeMandiIds: [(await homeMandi()).id],
      status: 'approved',
      creditLimitPaise: 10_00_000_00,
      ...fields,
    });
    return signIn(user);
  }

  async function session(fields: Fields<typeof sessions> = {}) {
    const mandiId = fields.mandiId ?? (await homeMandi()).id;
    const { id: operatorId } = await operatorOf(mandiId);
    const values = { fruit: 'Apple', startsAt: clock.now(), operatorId, ...fields, mandiId };
    return only(await db.insert(sessions).values(values).returning());
  }

  /** A draft with a photo: grade A, size L, 50 crates, 1,000 kg, from ₹400 in steps of ₹10. */
  async function lot({
    photos = 1,
    sessionId,
    mandiId,
    fruit = 'Apple',
    ...fields
  }: LotFields = {}) {
    const parent = sessionId
      ? only(await db.select().from(sessions).where(eq(sessions.id, sessionId)))
      : await session({ mandiId, fruit });
    const variety = fields.variety ?? 'Royal Delicious';
    const inserted = await db
      .insert(lots)
      .values({
        sessionId: parent.id,
        mandiId: parent.mandiId,
        fruit: parent.fruit,
        lotNo: sql`(select coalesce(max(lot_no), 0) + 1 from lots where session_id = ${parent.id})`,
        variety,
        varietyKey: matchKey(variety),
        grade: 'A',
        size: 'L',
        crates: 50,
        netWeightKg: 1000,
        startPricePaise: 400_00,
        minIncrementPaise: 10_00,
        ...fields,
      })
      .returning();
    const row = only(inserted);
    for (let position = 0; position < photos; position++) await attachPhoto(ctx, row.id, position);
    return row;
  }

  /** Starts, closes or withdraws a lot as its mandi's operator. Returns the API's lot. */
  async function control(target: { id: string }, action: 'start' | 'close' | 'withdraw') {
    const { mandiId } = only(await db.select().from(lots).where(eq(lots.id, target.id)));
    return (await operatorOf(mandiId)).post(`/lots/${target.id}/${action}`);
  }

  const liveLot = async (fields?: LotFields) => control(await lot(fields), 'start');

  /** Returns the sold lot, which has a `purchaseId`. */
  async function sell(
    winner: Awaited<ReturnType<typeof signIn>>,
    pricePerCratePaise = 410_00,
    fields?: LotFields,
  ) {
    const started = await liveLot(fields);
    await winner.post(`/lots/${started.id}/bids`, { pricePerCratePaise });
    return control(started, 'close');
  }

  return {
    anonymous: apiClient(url),
    admin: async () => signIn(await addUser({ role: 'admin', name: 'Market admin' })),
    /** Signed up, with no profile yet. */
    newcomer: async () => signIn(await addUser({})),
    homeMandi,
    mandi,
    operator,
    buyer,
    session,
    lot,
    control,
    liveLot,
    sell,
  };
}

export type Person = Awaited<ReturnType<ReturnType<typeof fixtures>['buyer']>>;
