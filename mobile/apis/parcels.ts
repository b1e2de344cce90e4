import type { EncryptedCode, List, Parcel } from '@cornerpost/contracts';
import { requestData } from '@/lib/httpClient';

export function fetchParcels(signal: AbortSignal): Promise<List<Parcel>> {
  return requestData({ method: 'GET', url: '/parcels', signal });
}

export function requestEncryptedCode(parcelId: string, publicKey: string): Promise<EncryptedCode> {
  return requestData({ method: 'POST', url: `/parcels/${parcelId}/code`, data: { publicKey } });
}

export function acknowledgeCode({ id, codeVersion }: Parcel): Promise<void> {
  return requestData({ method: 'POST', url: `/parcels/${id}/code/ack`, params: { codeVersion } });
}
