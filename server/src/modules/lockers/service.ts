import { canHoldSize, compareLockerLabels, type Locker, type Size } from '@cornerpost/contracts';
import type { NewLocker } from '@cornerpost/contracts/admin';
import { runTransaction, type Executor, type Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { createFieldError, DomainError, requireFound } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { getPoint } from '../points/service';
import { insertLockers, selectLockerForUpdate, selectLockers } from './queries';

export async function listFreeLockers(db: Executor, pointId: string): Promise<Locker[]> {
  return (await selectLockers(db, pointId))
    .filter(({ occupiedBy }) => !occupiedBy)
    .map(({ id, label, size }) => ({ id, label, size }))
    .sort((a, b) => compareLockerLabels(a.label, b.label));
}

/** Locks a locker at the parcel's point, and checks that it is free and large enough. */
export async function reserveLocker(
  tx: Transaction,
  lockerId: string,
  parcel: { pointId: string; size: Size },
): Promise<Locker> {
  const locker = requireFound(await selectLockerForUpdate(tx, parcel.pointId, lockerId), `locker ${lockerId}`);
  if (locker.occupiedBy) {
    throw new DomainError('locker_occupied', `locker ${lockerId} holds another shipment`);
  }
  if (!canHoldSize(locker.size, parcel.size)) {
    throw new DomainError('locker_too_small', `locker.size ${locker.size} is below shipment.size ${parcel.size}`);
  }
  return locker;
}

export function addLockers(
  { db, clock }: Dependencies,
  actorUserId: string,
  pointId: string,
  newLockers: NewLocker[],
): Promise<Locker[]> {
  return runTransaction(db, async (tx) => {
    const point = await getPoint(tx, pointId);
    const lockers = await insertLockers(tx, point.id, newLockers);
    const duplicate = newLockers.find(({ label }, index) => lockers[index]?.label !== label);
    if (duplicate) {
      throw createFieldError('lockers', `This point already has a locker ${duplicate.label}`);
    }
    const details = { lockerCount: lockers.length };
    await recordAuditEntry(tx, {
      action: 'point.lockers_added',
      actorUserId,
      targetId: pointId,
      details,
      at: clock.now(),
    });
    return lockers;
  });
}
