import { useState } from 'react';
import { useWrite, type Write } from './useWrite';
import { useServices } from '@/context/services';
import { createScanFilter, type ScanFilter } from '@/lib/scanFilter';
import { hideSnackbar } from '@/store/snackbar';

export interface ParcelLookup<Match> extends Write<string, Match> {
  scanFilter: ScanFilter;
}

/** Finds a parcel by a scanned or typed value, which the scanner then ignores while it stays in view. */
export function useParcelLookup<Match>(
  findMatch: (value: string) => Promise<Match>,
  onFailure?: (value: string, error: Error) => void,
): ParcelLookup<Match> {
  const { haptics } = useServices();
  const [scanFilter] = useState(createScanFilter);
  const lookup = useWrite({
    send: (value: string) => {
      scanFilter.markHandled(value);
      // The previous parcel's confirmation would be taken for this one's.
      hideSnackbar();
      return findMatch(value);
    },
    onSuccess: haptics.playSuccess,
    onError: (error, value) => {
      haptics.playError();
      onFailure?.(value, error);
    },
  });
  return { ...lookup, scanFilter };
}
