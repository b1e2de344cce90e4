import type { Locker, Size } from '@cornerpost/contracts';
import type { AdminLocker, NewLocker } from '@cornerpost/contracts/admin';
import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client';
import { lockers, shipments } from '../../db/schema';
import { isShipmentReady } from '../../db/selections';
import { bindParameter, prepareStatement } from '../../db/statements';

const lockerSelection = { id: lockers.id, label: lockers.label, size: lockers.size };

const selectLockersStatement = prepareStatement('select_lockers', (db) =>
  db
    .select({ ...lockerSelection, occupiedBy: shipments.id, trackingNo: shipments.trackingNo })
    .from(lockers)
    .leftJoin(
      shipments,
      and(eq(shipments.pointId, lockers.pointId), isShipmentReady, eq(shipments.lockerId, lockers.id)),
    )
    .where(eq(lockers.pointId, bindParameter('pointId'))),
);

export function selectLockers(db: Executor, pointId: string): Promise<AdminLocker[]> {
  return selectLockersStatement(db, { pointId });
}

const selectLockerForUpdateStatement = prepareStatement('select_locker_for_update', (db) =>
  db
    .select(lockerSelection)
    .from(lockers)
    .where(and(eq(lockers.id, bindParameter('lockerId')), eq(lockers.pointId, bindParameter('pointId'))))
    .for('update'),
);

const selectOccupantStatement = prepareStatement('select_locker_occupant', (db) =>
  db
    .select({ id: shipments.id })
    .from(shipments)
    .where(eq(shipments.lockerId, bindParameter('lockerId'))),
);

export async function selectLockerForUpdate(
  tx: Transaction,
  pointId: string,
  lockerId: string,
): Promise<Omit<AdminLocker, 'trackingNo'> | undefined> {
  const [locker] = await selectLockerForUpdateStatement(tx, { pointId, lockerId });
  // A join would read the snapshot from before the lock was granted, and miss a parcel stored meanwhile.
  const [occupant] = await selectOccupantStatement(tx, { lockerId });
  return locker && { ...locker, occupiedBy: occupant?.id ?? null };
}

/** Skips a locker whose label the point already has. */
export function insertLockers(tx: Transaction, pointId: string, newLockers: NewLocker[]): Promise<Locker[]> {
  return tx
    .insert(lockers)
    .values(newLockers.map((locker) => ({ ...locker, pointId })))
    .onConflictDoNothing()
    .returning(lockerSelection);
}

export async function updateLockerSize(tx: Transaction, lockerId: string, size: Size): Promise<void> {
  await tx.update(lockers).set({ size }).where(eq(lockers.id, lockerId));
}

export async function deleteLocker(tx: Transaction, lockerId: string): Promise<void> {
  await tx.delete(lockers).where(eq(lockers.id, lockerId));
}
