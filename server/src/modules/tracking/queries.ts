import type { Parcel } from '@cornerpost/contracts';
import { eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { merchants, points, shipments } from '../../db/schema';
import { eventsSelection, parcelSelection } from '../../db/selections';
import { bindParameter, prepareStatement, type Statement } from '../../db/statements';

export interface TrackingRow extends Pick<
  Parcel,
  'trackingNo' | 'merchantName' | 'point' | 'status' | 'events' | 'requireId'
> {
  readyAt: Date | null;
  pickupNonce: Buffer | null;
  pickupCodeHash: Buffer | null;
}

function prepareTrackingStatement(name: string, condition: SQL): Statement<TrackingRow[]> {
  return prepareStatement(name, (db) =>
    db
      .select({
        ...parcelSelection,
        events: eventsSelection,
        pickupNonce: shipments.pickupNonce,
        pickupCodeHash: shipments.pickupCodeHash,
      })
      .from(shipments)
      .innerJoin(merchants, eq(merchants.id, shipments.merchantId))
      .innerJoin(points, eq(points.id, shipments.pointId))
      .where(condition),
  );
}

const selectByShareTokenStatement = prepareTrackingStatement(
  'select_by_share_token',
  eq(shipments.shareToken, bindParameter('shareToken')),
);

export async function selectByShareToken(db: Executor, shareToken: string): Promise<TrackingRow | undefined> {
  const [row] = await selectByShareTokenStatement(db, { shareToken });
  return row;
}

const selectByPickupTokenStatement = prepareTrackingStatement(
  'select_by_pickup_token',
  eq(shipments.pickupTokenHash, bindParameter('tokenHash')),
);

export async function selectByPickupTokenHash(db: Executor, tokenHash: Buffer): Promise<TrackingRow | undefined> {
  const [row] = await selectByPickupTokenStatement(db, { tokenHash });
  return row;
}
