import { useCallback, useState } from 'react';
import { useBackButton } from './useBackButton';

export interface LabelSelection {
  /** In the order of selection. Null outside selection mode. */
  trackingNos: string[] | null;
  start: () => void;
  stop: () => void;
  toggle: (trackingNo: string) => void;
  addAll: (trackingNos: string[]) => void;
}

/** The shipments chosen for one PDF of labels. A change of filter or search keeps them. */
export function useLabelSelection(): LabelSelection {
  const [trackingNos, setTrackingNos] = useState<string[] | null>(null);
  const stop = (): void => setTrackingNos(null);
  useBackButton(trackingNos ? stop : null);

  const toggle = useCallback((trackingNo: string) => {
    setTrackingNos((selected) =>
      selected?.includes(trackingNo)
        ? selected.filter((other) => other !== trackingNo)
        : [...(selected ?? []), trackingNo],
    );
  }, []);

  return {
    trackingNos,
    start: () => setTrackingNos([]),
    stop,
    toggle,
    addAll: (added) => setTrackingNos((selected) => [...new Set([...(selected ?? []), ...added])]),
  };
}
