import { formatCode, formatLocalDateTime } from '@cornerpost/contracts';
import { raw } from 'hono/html';
import type { JSX } from 'hono/jsx/jsx-runtime';
import QRCode from 'qrcode';
import type { Pickup, Tracking } from '../../modules/tracking/service';
import { MessagePage, Page } from './layout';
import { ParcelHeader, PointCard, Timeline, type Visit } from './parcelParts';
import { STATUS_HEADINGS } from './trackingPage';

interface PickupPageProps {
  tracking: Tracking;
  pickup: Pickup | null;
  visit: Visit;
}

async function PickupQrCode({ code }: { code: string }): Promise<Awaited<JSX.Element>> {
  const svg = await QRCode.toString(code, { type: 'svg', errorCorrectionLevel: 'H' });
  return (
    <div class="qr-code" role="img" aria-label="QR of the pickup code">
      {raw(svg)}
    </div>
  );
}

export function PickupPage({ tracking, pickup, visit }: PickupPageProps): JSX.Element {
  const heading = STATUS_HEADINGS[tracking.status];
  if (!pickup) {
    return (
      <MessagePage
        title={heading}
        message="Its pickup code no longer works. If you did not expect this, contact the merchant."
      />
    );
  }

  const deadlineText = formatLocalDateTime(pickup.deadline, tracking.point.timezone);
  return (
    <Page title={heading}>
      <ParcelHeader heading={heading} tracking={tracking} />
      {visit.now >= pickup.deadline && (
        <p class="banner tone-warning">
          The time to collect has run out. Your code works until the point sends the parcel back, so go soon.
        </p>
      )}
      <section class="card code-card">
        <h2 class="label">Pickup code</h2>
        <p class="pickup-code">{formatCode(pickup.code)}</p>
        <PickupQrCode code={pickup.code} />
        <p class="row">
          {pickup.requireId && <span class="badge tone-warning">ID required</span>}
          <span>Collect by {deadlineText}</span>
        </p>
        <p class="muted">Show this, or a screenshot, at the counter.</p>
      </section>
      <PointCard point={tracking.point} visit={visit} />
      <Timeline tracking={tracking} />
    </Page>
  );
}
