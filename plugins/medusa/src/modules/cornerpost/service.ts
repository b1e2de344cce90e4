import type { IncomingHttpHeaders } from 'node:http';
import { MedusaError } from '@medusajs/framework/utils';
import { Webhook } from 'standardwebhooks';
import { parseOptions, type PluginOptions } from './options';
import type { NewShipment, Point, Shipment, WebhookEvent } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_PAGE_SIZE = 200;

interface ErrorBody {
  message?: string;
  issues?: { path: string; message: string }[];
}

/** Never of type UNAUTHORIZED: Medusa Admin would take a refused API key for the end of its own session. */
async function createResponseError(response: Response): Promise<MedusaError> {
  // A proxy's error page is not JSON.
  const { message = response.statusText, issues } = (await response.json().catch(() => ({}))) as ErrorBody;
  const cause = issues?.map((issue) => `${issue.path}: ${issue.message}`).join('; ') ?? message;
  return new MedusaError(
    response.status < 500 ? MedusaError.Types.NOT_ALLOWED : MedusaError.Types.UNEXPECTED_STATE,
    `Cornerpost answered ${response.status}: ${cause}`,
  );
}

/** The client of the Cornerpost API. */
export class CornerpostService {
  private readonly options: PluginOptions;
  private pointCache: { etag: string; points: Point[] } = { etag: '', points: [] };

  constructor(_container: unknown, options: unknown) {
    this.options = parseOptions(options);
  }

  get hasWhatsAppConsent(): boolean {
    return this.options.hasWhatsAppConsent;
  }

  async findActivePoint(pointId: string): Promise<Point | undefined> {
    const response = await this.sendRequest('/points', { headers: { 'If-None-Match': this.pointCache.etag } });
    if (response.status !== 304) {
      const { items } = (await response.json()) as { items: Point[] };
      this.pointCache = { etag: response.headers.get('ETag') ?? '', points: items };
    }
    return this.pointCache.points.find(({ id }) => id === pointId);
  }

  async listShipments(orderRef: string): Promise<Shipment[]> {
    const query = new URLSearchParams({ search: orderRef, limit: String(MAX_PAGE_SIZE) });
    const { items } = await this.fetchJson<{ items: Shipment[] }>(`/shipments?${query}`);
    return items.filter((shipment) => shipment.orderRef === orderRef);
  }

  getShipment(shipmentId: string): Promise<Shipment> {
    return this.fetchJson(`/shipments/${shipmentId}`);
  }

  createShipment(shipment: NewShipment, idempotencyKey: string): Promise<Shipment> {
    return this.fetchJson('/shipments', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
      body: JSON.stringify(shipment),
    });
  }

  dispatchShipment(shipmentId: string): Promise<Shipment> {
    return this.fetchJson(`/shipments/${shipmentId}/dispatch`, { method: 'POST' });
  }

  cancelShipment(shipmentId: string): Promise<Shipment> {
    return this.fetchJson(`/shipments/${shipmentId}/cancel`, { method: 'POST' });
  }

  async downloadLabel(trackingNo: string): Promise<Buffer> {
    const response = await this.sendRequest(`/labels/${encodeURIComponent(trackingNo)}`);
    return Buffer.from(await response.arrayBuffer());
  }

  /** Points at this plugin's admin route, because Cornerpost's own label URL needs the API key. */
  getLabelUrl(trackingNo: string): string {
    return `${this.options.backendUrl}/admin/cornerpost/labels/${trackingNo}`;
  }

  verifyWebhook(rawBody: Buffer | string, headers: IncomingHttpHeaders): WebhookEvent {
    try {
      return new Webhook(this.options.webhookSecret).verify(rawBody, headers as Record<string, string>) as WebhookEvent;
    } catch (error) {
      throw new MedusaError(MedusaError.Types.UNAUTHORIZED, `Invalid Cornerpost webhook: ${String(error)}`);
    }
  }

  private async fetchJson<Body>(path: string, init?: RequestInit): Promise<Body> {
    const response = await this.sendRequest(path, init);
    return (await response.json()) as Body;
  }

  private async sendRequest(path: string, init?: RequestInit): Promise<Response> {
    const response = await fetch(this.options.apiUrl + path, {
      ...init,
      headers: { ...init?.headers, Authorization: `Bearer ${this.options.apiKey}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch((error: Error) => {
      throw new MedusaError(
        MedusaError.Types.UNEXPECTED_STATE,
        `Cornerpost did not respond (${error.message}). Try again.`,
      );
    });
    if (response.status >= 400) {
      throw await createResponseError(response);
    }
    return response;
  }
}
