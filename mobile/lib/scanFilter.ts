/** Longer than the gaps that glare or refocusing cause while a barcode stays in front of the camera. */
const RESCAN_DELAY_MS = 3000;

/** Tells a barcode that has stayed in view from one that is presented again. */
export interface ScanFilter {
  markHandled: (value: string) => void;
  /** Records that `value` is in view. A handled value is a repeat until it has been absent for RESCAN_DELAY_MS. */
  recordScan: (value: string) => 'new' | 'repeat';
  /** Time without a running camera does not count as absence. The filter starts paused. */
  pause: () => void;
  resume: () => void;
}

export function createScanFilter(): ScanFilter {
  const lastScanTimeByValue = new Map<string, number>();
  let elapsedMs = 0;
  let resumedAt: number | null = null;

  function getCameraTime(): number {
    return resumedAt === null ? elapsedMs : elapsedMs + Date.now() - resumedAt;
  }

  return {
    markHandled(value) {
      lastScanTimeByValue.set(value, getCameraTime());
    },
    recordScan(value) {
      const lastScanTime = lastScanTimeByValue.get(value);
      if (lastScanTime === undefined || getCameraTime() - lastScanTime >= RESCAN_DELAY_MS) {
        return 'new';
      }
      lastScanTimeByValue.set(value, getCameraTime());
      return 'repeat';
    },
    pause() {
      elapsedMs = getCameraTime();
      resumedAt = null;
    },
    resume() {
      resumedAt ??= Date.now();
    },
  };
}
