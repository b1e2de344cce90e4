import { isFinalStatus, type Shipment } from '@cornerpost/contracts';

/** No point accepts the label of a delivered, cancelled or returned shipment. */
export function canPrintLabel({ status }: Shipment): boolean {
  return !isFinalStatus(status);
}
