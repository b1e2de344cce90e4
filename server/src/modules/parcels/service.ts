import {
  addFullDays,
  getPickupDeadline,
  PARCEL_HISTORY_DAYS,
  type EncryptedCode,
  type Parcel,
} from '@cornerpost/contracts';
import type { SessionCaller } from '../../callers';
import type { Dependencies } from '../../dependencies';
import { DomainError, requireFound } from '../../errors';
import { deriveVerifiedPickupCode } from '../pickup-codes/service';
import { createStatusError } from '../transitions/service';
import { encryptPickupCode } from './codeEncryption';
import {
  insertCodeRetrieval,
  selectCodeState,
  selectParcel,
  selectParcels,
  type CodeState,
  type ParcelRow,
} from './queries';

function toParcel({ id, ...row }: ParcelRow): Parcel {
  return {
    id,
    ...row,
    readyAt: row.readyAt && row.readyAt.toISOString(),
    pickupDeadline: row.readyAt && getPickupDeadline(row.readyAt).toISOString(),
  };
}

export async function listParcels({ db, clock }: Dependencies, userId: string): Promise<Parcel[]> {
  return (await selectParcels(db, userId, addFullDays(clock.now(), -PARCEL_HISTORY_DAYS))).map(toParcel);
}

export async function getParcel({ db }: Dependencies, userId: string, parcelId: string): Promise<Parcel> {
  return toParcel(requireFound(await selectParcel(db, userId, parcelId), `parcel ${parcelId}`));
}

async function getReadyCodeState(
  { db }: Dependencies,
  session: SessionCaller,
  parcelId: string,
): Promise<CodeState & { pickupNonce: Buffer }> {
  const codeState = requireFound(await selectCodeState(db, session, parcelId), `parcel ${parcelId}`);
  if (!codeState.pickupNonce) {
    throw createStatusError(codeState.status, 'ready');
  }
  return { ...codeState, pickupNonce: codeState.pickupNonce };
}

/** Repeats until the session acknowledges the code, so that a dropped response does not lose it. */
export async function retrievePickupCode(
  deps: Dependencies,
  session: SessionCaller,
  parcelId: string,
  publicKey: string,
): Promise<EncryptedCode> {
  const { isRetrieved, pickupNonce, pointId, pickupCodeHash } = await getReadyCodeState(deps, session, parcelId);
  if (isRetrieved) {
    throw new DomainError('code_already_retrieved', `This session has acknowledged the code of parcel ${parcelId}`);
  }
  return encryptPickupCode(deriveVerifiedPickupCode(deps.config.keys, pickupNonce, pointId, pickupCodeHash), publicKey);
}

/** Ignores a `cachedCodeVersion` that has been replaced, so that the session can still retrieve the new code. */
export async function acknowledgePickupCode(
  deps: Dependencies,
  session: SessionCaller,
  parcelId: string,
  cachedCodeVersion: number | undefined,
): Promise<void> {
  const { codeVersion } = await getReadyCodeState(deps, session, parcelId);
  if (cachedCodeVersion === undefined || cachedCodeVersion === codeVersion) {
    await insertCodeRetrieval(deps.db, { sessionId: session.sessionId, shipmentId: parcelId, codeVersion });
  }
}
