import type { Merchant } from '@cornerpost/contracts/admin';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { merchants } from '../../db/schema';
import { getOnlyRow } from '../../db/statements';

const merchantSelection = { id: merchants.id, name: merchants.name, active: merchants.active };

export async function selectMerchant(db: Executor, merchantId: string): Promise<Merchant | undefined> {
  const [merchant] = await db.select(merchantSelection).from(merchants).where(eq(merchants.id, merchantId));
  return merchant;
}

export async function insertMerchant(db: Executor, name: string, createdAt: Date): Promise<Merchant> {
  return getOnlyRow(await db.insert(merchants).values({ name, createdAt }).returning(merchantSelection));
}
