import { codeSchema, type Parcel } from '@cornerpost/contracts';
import { z } from 'zod';
import { createPersistedUserStore } from './createUserStore';

const cachedCodeSchema = z.object({
  parcelId: z.string(),
  codeVersion: z.int(),
  code: codeSchema,
  isAcknowledged: z.boolean(),
});
type CachedCode = z.infer<typeof cachedCodeSchema>;

const usePickupCodeStore = createPersistedUserStore('pickup-codes', z.object({ codes: z.array(cachedCodeSchema) }), {
  codes: [],
});

function isCurrentCode(cachedCode: CachedCode, parcel: Parcel): boolean {
  return (
    parcel.status === 'ready' && cachedCode.parcelId === parcel.id && cachedCode.codeVersion === parcel.codeVersion
  );
}

export function getCachedCode(parcel: Parcel, { codes } = usePickupCodeStore.getState()): CachedCode | undefined {
  return codes.find((cachedCode) => isCurrentCode(cachedCode, parcel));
}

export function useCachedCode(parcel: Parcel): string | undefined {
  return usePickupCodeStore((state) => getCachedCode(parcel, state)?.code);
}

/** Resolves with whether the code reached AsyncStorage. It is available in memory either way. */
export function saveCode(parcel: Parcel, content: Pick<CachedCode, 'code' | 'isAcknowledged'>): Promise<boolean> {
  const otherCodes = usePickupCodeStore.getState().codes.filter((cachedCode) => !isCurrentCode(cachedCode, parcel));
  return usePickupCodeStore.saveState({
    codes: [...otherCodes, { parcelId: parcel.id, codeVersion: parcel.codeVersion, ...content }],
  });
}

/** Removes the codes that were replaced, or whose parcel is no longer ready. */
export function removeObsoleteCodes(parcels: Parcel[]): void {
  const { codes } = usePickupCodeStore.getState();
  const currentCodes = codes.filter((cachedCode) => parcels.some((parcel) => isCurrentCode(cachedCode, parcel)));
  if (currentCodes.length < codes.length) {
    void usePickupCodeStore.saveState({ codes: currentCodes });
  }
}
