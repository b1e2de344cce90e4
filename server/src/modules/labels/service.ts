import type { Executor } from '../../db/client';
import { requireFound } from '../../errors';
import { renderLabels } from './pdf';
import { selectLabels } from './queries';

/** Returns one page per entry of `trackingNos`, in that order. */
export async function createLabelPdf(
  db: Executor,
  merchantId: string,
  trackingNos: string[],
): Promise<Buffer<ArrayBuffer>> {
  const labels = await selectLabels(db, merchantId, trackingNos);
  const labelByTrackingNo = new Map(labels.map((label) => [label.trackingNo, label]));
  return renderLabels(
    trackingNos.map((trackingNo) => requireFound(labelByTrackingNo.get(trackingNo), `shipment ${trackingNo}`)),
  );
}
