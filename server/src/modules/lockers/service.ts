import { canHoldSize, compareLockerLabels, type Locker, type Size } from '@cornerpost/contracts';
import type { AdminLocker, NewLocker } from '@cornerpost/contracts/admin';
import { runTransaction, type Executor, type Transaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { createFieldError, DomainError, requireFound } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { getPoint } from '../points/service';
import { deleteLocker, insertLockers, selectLockerForUpdate, selectLockers, updateLockerSize } from './queries';

interface LockerReference {
  pointId: string;
  lockerId: string;
}

async function listLockers(db: Executor, pointId: string): Promise<AdminLocker[]> {
  return (await selectLockers(db, pointId)).sort((a, b) => compareLockerLabels(a.label, b.label));
}

export async function listLockerOccupancy({ db }: Dependencies, pointId: string): Promise<AdminLocker[]> {
  const point = await getPoint(db, pointId);
  return listLockers(db, point.id);
}

export async function listFreeLockers(db: Executor, pointId: string): Promise<Locker[]> {
  return (await listLockers(db, pointId))
    .filter(({ occupiedBy }) => !occupiedBy)
    .map(({ id, label, size }) => ({ id, label, size }));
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

export function resizeLocker(
  { db, clock }: Dependencies,
  actorUserId: string,
  { pointId, lockerId }: LockerReference,
  size: Size,
): Promise<Locker> {
  return runTransaction(db, async (tx) => {
    const locker = requireFound(await selectLockerForUpdate(tx, pointId, lockerId), `locker ${lockerId}`);
    if (locker.occupiedBy && !canHoldSize(size, locker.size)) {
      throw new DomainError('locker_occupied', `locker ${lockerId} holds a shipment and cannot shrink to ${size}`);
    }
    await updateLockerSize(tx, lockerId, size);
    const at = clock.now();
    const details = { lockerLabel: locker.label, size };
    await recordAuditEntry(tx, { action: 'point.locker_resized', actorUserId, targetId: pointId, details, at });
    return { id: lockerId, label: locker.label, size };
  });
}

export async function removeLocker(
  { db, clock }: Dependencies,
  actorUserId: string,
  { pointId, lockerId }: LockerReference,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const locker = requireFound(await selectLockerForUpdate(tx, pointId, lockerId), `locker ${lockerId}`);
    if (locker.occupiedBy) {
      throw new DomainError('locker_occupied', `locker ${lockerId} holds a shipment and cannot be removed`);
    }
    await deleteLocker(tx, lockerId);
    const at = clock.now();
    const details = { lockerLabel: locker.label };
    await recordAuditEntry(tx, { action: 'point.locker_removed', actorUserId, targetId: pointId, details, at });
  });
}
