import type { Inventory } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function fetchInventory(signal: AbortSignal): Promise<Inventory> {
  return requestData({ method: 'GET', url: '/inventory', signal });
}

export function reassignLocker(shipmentId: string, lockerId: string): Promise<void> {
  return requestData({ method: 'POST', url: `/inventory/${shipmentId}/reassign-locker`, data: { lockerId } });
}

export function releaseForReturn(shipmentId: string): Promise<void> {
  return requestData({ method: 'POST', url: `/inventory/${shipmentId}/return` });
}

export function verifyCollectorId(shipmentId: string, idNumber: string): Promise<void> {
  return requestData({ method: 'POST', url: `/inventory/${shipmentId}/verify-id`, data: { idNumber } });
}

export function resendNotice(shipmentId: string): Promise<void> {
  return requestData({ method: 'POST', url: `/inventory/${shipmentId}/resend-notice` });
}
