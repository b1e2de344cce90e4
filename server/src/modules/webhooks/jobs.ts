import type { Shipment, ShipmentStatus, WebhookPayload } from '@cornerpost/contracts';
import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../errors';
import type { WebhookJob } from '../../jobs/queue';
import { getShipment } from '../shipments/service';
import { findWebhookEndpoint, queueWebhookRetry, sendWebhook, type EndpointRow } from './service';

// Together a little over one day.
const RETRY_DELAYS: Duration[] = [
  { seconds: 10 },
  { minutes: 1 },
  { minutes: 5 },
  { minutes: 30 },
  { hours: 2 },
  { hours: 4 },
  { hours: 8 },
  { hours: 10 },
];

/** Leaves out what happened after `status`, so that a late retry still describes its own event. */
function buildPayload(shipment: Shipment, status: ShipmentStatus): WebhookPayload {
  const events = shipment.events.slice(0, shipment.events.findIndex(({ type }) => type === status) + 1);
  const { at } = requireFound(events.at(-1), `event ${status} of shipment ${shipment.id}`);
  return { type: `shipment.${status}`, timestamp: at, data: { ...shipment, status, events } };
}

async function attemptDelivery(deps: Dependencies, endpoint: EndpointRow, job: WebhookJob): Promise<void> {
  const shipment = await getShipment(deps, endpoint.merchantId, job.shipmentId);
  const { error } = await sendWebhook(deps, endpoint, buildPayload(shipment, job.status));
  if (!error) {
    return;
  }

  const delay = RETRY_DELAYS[job.failureCount];
  if (delay) {
    await queueWebhookRetry(deps.db, { ...job, failureCount: job.failureCount + 1 }, add(deps.clock.now(), delay));
  } else {
    deps.logger.warn({ endpointId: job.endpointId, shipmentId: job.shipmentId }, 'webhook retries exhausted');
  }
}

/**
 * Hands the job to the retry workers if its endpoint is failing. An endpoint that stops responding therefore
 * occupies the workers of the healthy endpoints for one timeout, however many jobs it has queued.
 */
export async function deliverWebhook(deps: Dependencies, job: WebhookJob): Promise<void> {
  const endpoint = await findWebhookEndpoint(deps.db, job.endpointId);
  if (endpoint?.lastDelivery?.error) {
    await queueWebhookRetry(deps.db, job);
  } else if (endpoint) {
    await attemptDelivery(deps, endpoint, job);
  }
}

export async function retryWebhook(deps: Dependencies, job: WebhookJob): Promise<void> {
  const endpoint = await findWebhookEndpoint(deps.db, job.endpointId);
  if (endpoint) {
    await attemptDelivery(deps, endpoint, job);
  }
}
