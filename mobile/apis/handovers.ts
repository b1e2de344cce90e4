import type { Handover, HandoverLookup, HandoverMatch, HandoverRequest } from '@cornerpost/contracts';
import { fromByteArray } from 'base64-js';
import { requestData } from '@/lib/httpClient';

export function lookUpPickupCode(lookup: HandoverLookup): Promise<HandoverMatch> {
  return requestData({ method: 'POST', url: '/handover/lookup', data: lookup });
}

export function handOverParcel(request: HandoverRequest, idempotencyKey: string): Promise<Handover> {
  return requestData({ method: 'POST', url: '/handover', data: request, idempotencyKey });
}

/** Resolves with the JPEG in base64. */
export async function fetchIdPhoto(handoverId: string, signal: AbortSignal): Promise<string> {
  const url = `/handovers/${encodeURIComponent(handoverId)}/photo`;
  const bytes = await requestData<ArrayBuffer>({ method: 'GET', url, responseType: 'arraybuffer', signal });
  return fromByteArray(new Uint8Array(bytes));
}
