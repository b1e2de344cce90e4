import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { ZodType } from 'zod';
import { Viewfinder } from './Viewfinder';
import type { ViewfinderHint } from './ViewfinderOverlay';
import { COLORS } from '@/constants/design';
import { useServices } from '@/context/services';
import type { BarcodeType } from '@/lib/device/camera';
import type { ScanFilter } from '@/lib/scanFilter';

const IGNORED_HINT_DURATION_MS = 2000;
const MAX_HEIGHT = 300;
/** The window height needed by the header, the field, an error and the tab bar. */
const RESERVED_HEIGHT = 400;

export interface BarcodeKind {
  barcodeTypes: BarcodeType[];
  /** Barcodes that do not match are ignored. */
  schema: ZodType<string>;
  instruction: string;
  mismatchText: string;
}

interface BarcodeScannerProps {
  kind: BarcodeKind;
  scanFilter: ScanFilter;
  isPending: boolean;
  fallbackMessage: string;
  onScan: (value: string) => void;
}

export function BarcodeScanner({
  kind,
  scanFilter,
  isPending,
  fallbackMessage,
  onScan,
}: BarcodeScannerProps): ReactElement {
  const { Scanner } = useServices().camera;
  const window = useWindowDimensions();
  const [ignoreReason, setIgnoreReason] = useState<'mismatch' | 'repeat' | null>(null);

  useEffect(() => {
    if (ignoreReason) {
      const timer = setTimeout(() => setIgnoreReason(null), IGNORED_HINT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [ignoreReason]);

  const handleRunningChange = useCallback(
    (isRunning: boolean) => (isRunning ? scanFilter.resume() : scanFilter.pause()),
    [scanFilter],
  );

  function handleScan(text: string): void {
    const value = kind.schema.safeParse(text).data;
    if (value === undefined) {
      // A carrier's barcode beside our label alternates with it, which would make the hint flicker.
      setIgnoreReason((reason) => reason ?? 'mismatch');
    } else if (scanFilter.recordScan(value) === 'repeat') {
      setIgnoreReason('repeat');
    } else {
      setIgnoreReason(null);
      onScan(value);
    }
  }

  const hints = {
    idle: { text: kind.instruction },
    pending: { text: 'Finding the parcel…', isBusy: true },
    mismatch: { text: kind.mismatchText, color: COLORS.warning },
    repeat: { text: 'Just scanned. Show the next one' },
  } satisfies Record<string, ViewfinderHint>;

  return (
    <Viewfinder
      height={Math.min(MAX_HEIGHT, window.height - RESERVED_HEIGHT)}
      hint={isPending ? hints.pending : hints[ignoreReason ?? 'idle']}
      fallbackMessage={fallbackMessage}
      onRunningChange={handleRunningChange}
      renderCamera={(previewProps) => (
        <Scanner {...previewProps} barcodeTypes={kind.barcodeTypes} onScan={handleScan} />
      )}
    />
  );
}
