import { createAdmin } from '../accounts/staff';
import { openRealMarket } from './real-market';

export async function addAdmin(identifier: string, name?: string) {
  const { ctx, database } = await openRealMarket();
  const admin = await createAdmin(ctx, { identifier, name }).finally(() => database.close());
  console.log(`${admin.phone ?? admin.email} is now an admin, and can sign in with a code.`);
}
