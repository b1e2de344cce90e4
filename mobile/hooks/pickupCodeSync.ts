import type { Parcel } from '@cornerpost/contracts';
import type { QueryKey } from '@tanstack/react-query';
import { acknowledgeCode, requestEncryptedCode } from '@/apis/parcels';
import { createCodeKeyPair, decryptCode } from '@/lib/codeEncryption';
import { queryClient } from '@/lib/queryClient';
import { getCachedCode, removeObsoleteCodes, saveCode } from '@/store/pickupCodes';

async function retrieveCode(parcelId: string): Promise<string> {
  const { publicKey, secretKey } = createCodeKeyPair();
  return decryptCode(await requestEncryptedCode(parcelId, publicKey), secretKey);
}

/** Retrieves, stores and acknowledges the code, resuming after the last step that succeeded. */
async function cacheCode(parcel: Parcel): Promise<null> {
  const cachedCode = getCachedCode(parcel);
  if (cachedCode?.isAcknowledged) {
    return null;
  }
  const code = cachedCode?.code ?? (await retrieveCode(parcel.id));
  // The server never repeats an acknowledged code, so it has to be in storage first.
  const isStored = await saveCode(parcel, { code, isAcknowledged: false });
  if (isStored) {
    await acknowledgeCode(parcel);
    await saveCode(parcel, { code, isAcknowledged: true });
  }
  return null;
}

// The store holds the code. The query merges concurrent attempts and keeps the error of the last one.
export function getCodeQueryOptions(parcel: Parcel): { queryKey: QueryKey; queryFn: () => Promise<null> } {
  return { queryKey: ['pickup-code', parcel.id, parcel.codeVersion], queryFn: () => cacheCode(parcel) };
}

/** Brings the cached codes in line with a list that has just come from the server. */
export function syncPickupCodes(parcels: Parcel[]): void {
  removeObsoleteCodes(parcels);
  for (const parcel of parcels.filter(({ status }) => status === 'ready')) {
    void queryClient.prefetchQuery(getCodeQueryOptions(parcel));
  }
}
