import type { Receipt, ReceiptMatch, ReceiptRequest } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function lookUpLabel(trackingNo: string): Promise<ReceiptMatch> {
  return requestData({ method: 'POST', url: '/receive/lookup', data: { trackingNo } });
}

export function receiveParcel(request: ReceiptRequest, idempotencyKey: string): Promise<Receipt> {
  return requestData({ method: 'POST', url: '/receive', data: request, idempotencyKey });
}
