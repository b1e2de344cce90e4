import { getPickupDeadline } from '@cornerpost/contracts';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import { hashToken } from '../../secrets';
import { deriveVerifiedPickupCode } from '../pickup-codes/service';
import { selectByPickupTokenHash, selectByShareToken, type TrackingRow } from './queries';

/** All that the holder of a tracking link may see. */
export type Tracking = Omit<TrackingRow, 'requireId' | 'readyAt' | 'pickupNonce' | 'pickupCodeHash'>;

export interface Pickup {
  code: string;
  requireId: boolean;
  deadline: Date;
}

function toTracking({ trackingNo, merchantName, point, status, events }: TrackingRow): Tracking {
  return { trackingNo, merchantName, point, status, events };
}

export async function getTracking({ db }: Dependencies, shareToken: string): Promise<Tracking> {
  return toTracking(requireFound(await selectByShareToken(db, shareToken), 'The shipment of shareToken'));
}

/** `pickup` is null once the parcel is no longer ready. */
export async function getPickupState(
  { db, config }: Dependencies,
  pickupToken: string,
): Promise<{ tracking: Tracking; pickup: Pickup | null }> {
  const row = requireFound(await selectByPickupTokenHash(db, hashToken(pickupToken)), 'The shipment of pickupToken');
  const { pickupNonce, readyAt, requireId } = row;
  const pickup =
    pickupNonce && readyAt
      ? {
          code: deriveVerifiedPickupCode(config.keys, pickupNonce, row.point.id, row.pickupCodeHash),
          requireId,
          deadline: getPickupDeadline(readyAt),
        }
      : null;
  return { tracking: toTracking(row), pickup };
}
