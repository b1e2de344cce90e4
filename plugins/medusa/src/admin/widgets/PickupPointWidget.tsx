import { defineWidgetConfig } from '@medusajs/admin-sdk';
import type { AdminOrder, DetailWidgetProps } from '@medusajs/framework/types';
import { Container, Heading, Text } from '@medusajs/ui';
import type { ReactNode } from 'react';
import { isPickupMethodData } from '../../pickupData';

function PickupPointWidget({ data: order }: DetailWidgetProps<AdminOrder>): ReactNode {
  const pickups = order.shipping_methods.map(({ data }) => data).filter(isPickupMethodData);

  return pickups.map(({ cornerpost_point: point, size, require_id }, index) => (
    <Container key={index} className="divide-y p-0">
      <Heading level="h2" className="px-6 py-4">
        Cornerpost pickup point
      </Heading>
      <div className="text-ui-fg-subtle px-6 py-4">
        <Text size="small" weight="plus">
          {point.name}
        </Text>
        <Text size="small">
          {point.address}, {point.city}
        </Text>
        <Text size="small">{require_id ? `Size ${size}, ID required` : `Size ${size}`}</Text>
      </div>
    </Container>
  ));
}

export const config = defineWidgetConfig({ zone: 'order.details.side.before' });

export default PickupPointWidget;
