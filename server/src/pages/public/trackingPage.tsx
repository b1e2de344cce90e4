import { isFinalStatus, type ShipmentStatus } from '@cornerpost/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { NOTICE_HEADINGS } from '../../messaging/text';
import type { Tracking } from '../../modules/tracking/service';
import { Page } from './layout';
import { ParcelHeader, PointAddress, PointCard, Timeline, type Visit } from './parcelParts';

export const STATUS_HEADINGS: Record<ShipmentStatus, string> = {
  created: 'Your parcel is being prepared',
  in_transit: 'Your parcel is on its way',
  ready: NOTICE_HEADINGS.ready,
  delivered: NOTICE_HEADINGS.delivered,
  cancelled: 'Your parcel was cancelled',
  returned: 'Your parcel was returned',
};

export function TrackingPage({ tracking, visit }: { tracking: Tracking; visit: Visit }): JSX.Element {
  return (
    <Page title="Track your parcel">
      <ParcelHeader heading={STATUS_HEADINGS[tracking.status]} tracking={tracking} />
      {tracking.status === 'ready' && (
        <p class="banner status-ready">
          For your pickup code, open the link in our e-mail or WhatsApp message, or the Cornerpost app.
        </p>
      )}
      <Timeline tracking={tracking} />
      {isFinalStatus(tracking.status) ? (
        <section class="card">
          <span class="label">Pickup point</span>
          <PointAddress point={tracking.point} />
        </section>
      ) : (
        <PointCard point={tracking.point} visit={visit} />
      )}
    </Page>
  );
}
