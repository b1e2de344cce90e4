import type { InventoryItem, Point } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { CodeStep } from './CodeStep';
import { ConfirmStep } from './ConfirmStep';
import { useCodeLookup } from '@/hooks/useHandover';

interface HandoverFlowProps {
  point: Point | undefined;
  selectedParcel: InventoryItem | undefined;
}

export function HandoverFlow({ point, selectedParcel }: HandoverFlowProps): ReactElement {
  const lookup = useCodeLookup(selectedParcel?.shipmentId);
  const match = lookup.result;
  return match ? (
    <ConfirmStep
      subtitle={point?.name}
      match={match}
      onHandedOver={() => lookup.completeHandover(match)}
      onUnanswered={() => lookup.markUnanswered(match)}
      onCancel={lookup.reset}
    />
  ) : (
    <CodeStep point={point} selectedParcel={selectedParcel} lookup={lookup} />
  );
}
