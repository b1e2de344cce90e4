import { randomUUID } from 'node:crypto';
import type { Handover, HandoverLookup, HandoverMatch, HandoverRequest } from '@cornerpost/contracts';
import type { OperatorCaller } from '../../callers';
import { runCountedAttempt } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { DomainError } from '../../errors';
import { checkPickupCode, resetOperatorAttempts } from '../code-attempts/service';
import { sanitizeIdPhoto, storeIdDocument } from '../id-documents/service';
import { claimIdempotencyKey, releaseIdempotencyKey, type IdempotentWrite } from '../idempotency/service';
import { transitionShipment } from '../transitions/service';
import { insertHandover, selectHandoverShipmentId, selectMatch } from './queries';

export function lookUpPickupCode(
  deps: Dependencies,
  operator: OperatorCaller,
  lookup: HandoverLookup,
): Promise<HandoverMatch> {
  return runCountedAttempt(deps.db, async (tx) => {
    const result = await checkPickupCode(deps, tx, operator, lookup);
    return result instanceof DomainError ? result : selectMatch(tx, result.id);
  });
}

export async function handOverParcel(
  deps: Dependencies,
  operator: OperatorCaller,
  input: HandoverRequest,
  idempotencyKey?: string,
): Promise<Handover> {
  const { idNumber } = input;
  const photo = input.photo ? await sanitizeIdPhoto(input.photo) : undefined;
  const handoverId = randomUUID();
  const write: IdempotentWrite = {
    key: idempotencyKey,
    callerId: operator.userId,
    request: { operation: 'handOverParcel', input },
    resourceId: handoverId,
  };

  return runCountedAttempt<Handover>(deps.db, async (tx) => {
    // A repeat is answered first: its code no longer matches a ready parcel and would count as wrong.
    const replayedId = await claimIdempotencyKey(deps, tx, write);
    if (replayedId) {
      return {
        handoverId: replayedId,
        shipmentId: await selectHandoverShipmentId(tx, replayedId),
        status: 'delivered',
      };
    }

    const result = await checkPickupCode(deps, tx, operator, input);
    if (result instanceof DomainError) {
      await releaseIdempotencyKey(deps, tx, write);
      return result;
    }
    const { id: shipmentId, requireId } = result;
    if (requireId && !(idNumber && photo)) {
      throw new DomainError('id_required', `shipment ${shipmentId} requires both idNumber and photo`);
    }

    await transitionShipment(deps, tx, result, { to: 'delivered', actorUserId: operator.userId });
    await insertHandover(tx, { id: handoverId, shipmentId, operatorId: operator.userId, at: deps.clock.now() });
    if (idNumber || photo) {
      await storeIdDocument(deps, tx, { shipmentId, handoverId, idNumber, photo });
    }
    await resetOperatorAttempts(tx, operator.userId);
    return { handoverId, shipmentId, status: 'delivered' };
  });
}
