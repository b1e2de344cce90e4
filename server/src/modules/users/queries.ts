import type { Contact, User } from '@cornerpost/contracts';
import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { merchants, points, users } from '../../db/schema';
import { userSelection } from '../../db/selections';
import { bindParameter, getOnlyRow, prepareStatement } from '../../db/statements';

export type UserRow = typeof users.$inferSelect;

const selectUserStatement = prepareStatement('select_user', (db) =>
  db
    .select(userSelection)
    .from(users)
    .leftJoin(points, eq(points.id, users.pointId))
    .leftJoin(merchants, eq(merchants.id, users.merchantId))
    .where(eq(users.id, bindParameter('userId'))),
);

export async function selectUser(db: Executor, userId: string): Promise<User | undefined> {
  const [user] = await selectUserStatement(db, { userId });
  return user;
}

export async function selectUserForUpdate(tx: Transaction, userId: string): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
  return user;
}

export async function selectUserByContactForUpdate(tx: Transaction, contact: Contact): Promise<UserRow | undefined> {
  const [user] = await tx.select().from(users).where(eq(users[contact.kind], contact.value)).for('update');
  return user;
}

export async function insertUser(tx: Transaction, user: typeof users.$inferInsert): Promise<UserRow> {
  return getOnlyRow(await tx.insert(users).values(user).returning());
}

export async function updateUser(tx: Transaction, userId: string, changes: Partial<UserRow>): Promise<void> {
  await tx.update(users).set(changes).where(eq(users.id, userId));
}
