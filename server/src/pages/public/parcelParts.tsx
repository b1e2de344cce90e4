import {
  EVENT_LABELS,
  formatAddress,
  formatLocalDateTime,
  getLocalTime,
  getOpenState,
  getPendingEvents,
  getWeekday,
  listHoursRows,
  RECIPIENT_STATUS_LABELS,
  type Point,
  type ShipmentEventType,
} from '@cornerpost/contracts';
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Tracking } from '../../modules/tracking/service';

const EVENT_SYMBOLS: Partial<Record<ShipmentEventType, string>> = { cancelled: '✗', returned: '←' };

/** What a page takes from its request. */
export interface Visit {
  now: Date;
  userAgent: string;
}

/** Both links open the phone's own maps app. A geo: URI would not work in the browsers built into chat apps. */
function buildDirectionsUrl({ lat, lon }: Point, userAgent: string): string {
  const coordinates = `${lat.toFixed(5)},${lon.toFixed(5)}`;
  return /iPhone|iPad|Macintosh/.test(userAgent)
    ? `https://maps.apple.com/?daddr=${coordinates}`
    : `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`;
}

export function ParcelHeader({ heading, tracking }: { heading: string; tracking: Tracking }): JSX.Element {
  return (
    <>
      <h1>{heading}</h1>
      <div class="row">
        <div class="grow">
          <p>
            From <strong>{tracking.merchantName}</strong>
          </p>
          <p class="muted">Tracking number {tracking.trackingNo}</p>
        </div>
        <span class={`badge status-${tracking.status}`}>{RECIPIENT_STATUS_LABELS[tracking.status]}</span>
      </div>
    </>
  );
}

export function PointAddress({ point }: { point: Point }): JSX.Element {
  return (
    <div>
      <h2>{point.name}</h2>
      <p>{formatAddress(point)}</p>
    </div>
  );
}

export function PointCard({ point, visit }: { point: Point; visit: Visit }): JSX.Element {
  const localTime = getLocalTime(visit.now, point.timezone);
  const { isOpen, description } = getOpenState(point.hours, localTime);
  return (
    <section class="card">
      <div class="row">
        <span class="label grow">Pickup point</span>
        <span class={`badge ${isOpen ? 'tone-success' : 'tone-warning'}`}>{isOpen ? 'Open now' : 'Closed'}</span>
      </div>
      <div>
        <PointAddress point={point} />
        <p class="muted">{description}</p>
      </div>
      <dl class="hours">
        {listHoursRows(point.hours).map(({ weekdays, daysLabel, hoursLabel }) => (
          <div class={weekdays.includes(getWeekday(localTime)) ? 'today' : undefined}>
            <dt>{daysLabel}</dt>
            <dd>{hoursLabel}</dd>
          </div>
        ))}
      </dl>
      <a class="button" href={buildDirectionsUrl(point, visit.userAgent)} rel="noreferrer">
        Directions
      </a>
    </section>
  );
}

export function Timeline({ tracking: { events, status, point } }: { tracking: Tracking }): JSX.Element {
  return (
    <section class="card">
      <h2 class="label">Timeline</h2>
      <ol class="timeline">
        {events.map(({ type, at }, index) => (
          <li class={index === events.length - 1 ? `status-${status}` : 'tone-success'}>
            <span class="timeline-node" aria-hidden="true">
              {EVENT_SYMBOLS[type] ?? '✓'}
            </span>
            <div>
              <strong>{EVENT_LABELS[type]}</strong>
              <time datetime={at}>{formatLocalDateTime(at, point.timezone)}</time>
            </div>
          </li>
        ))}
        {getPendingEvents(status).map((type, index) => (
          <li class="pending">
            <span class="timeline-node" role="img" aria-label="Still to come">
              {events.length + index + 1}
            </span>
            {EVENT_LABELS[type]}
          </li>
        ))}
      </ol>
      <p class="muted">Times are local to {point.city}.</p>
    </section>
  );
}
