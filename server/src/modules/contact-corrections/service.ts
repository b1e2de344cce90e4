import { isFinalStatus } from '@cornerpost/contracts';
import type { ContactCorrection } from '@cornerpost/contracts/admin';
import { runTransaction } from '../../db/client';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { recordAuditEntry } from '../audit/service';
import { replaceReadyNotice } from '../notices/service';
import { generatePickupSecrets } from '../pickup-codes/service';
import { replaceRecipientContacts } from '../recipients/service';
import { createStatusError, lockShipmentById } from '../transitions/service';
import { updatePickupSecrets } from './queries';

/** Repeating a correction changes nothing, so a client can retry it. */
export async function correctContact(
  deps: Dependencies,
  actorUserId: string,
  shipmentId: string,
  contacts: ContactCorrection,
): Promise<void> {
  await runTransaction(deps.db, async (tx) => {
    const { status, pointId } = requireFound(await lockShipmentById(tx, shipmentId), `shipment ${shipmentId}`);
    if (isFinalStatus(status)) {
      throw createStatusError(status, 'created, in_transit or ready');
    }
    const fields = await replaceRecipientContacts(tx, shipmentId, contacts);
    if (fields.length === 0) {
      return;
    }
    // Whoever holds the mistyped contact may already have the code and the pickup link.
    if (status === 'ready') {
      await updatePickupSecrets(tx, shipmentId, generatePickupSecrets(deps.config.keys, pointId));
      await replaceReadyNotice(deps, tx, shipmentId);
    }
    await recordAuditEntry(tx, {
      action: 'shipment.contact_corrected',
      actorUserId,
      targetId: shipmentId,
      details: { fields },
      at: deps.clock.now(),
    });
  });
}
