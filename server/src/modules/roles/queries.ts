import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client';
import { users } from '../../db/schema';

export function countAdmins(tx: Transaction): Promise<number> {
  return tx.$count(users, sql`'admin' = any(${users.roles})`);
}
