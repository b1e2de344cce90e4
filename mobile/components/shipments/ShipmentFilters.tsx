import { SHIPMENT_STATUSES, STATUS_LABELS } from '@cornerpost/contracts';
import type { ReactElement } from 'react';
import { Chips, SearchField } from '@/components/core';
import type { ShipmentFilter } from '@/lib/shipmentFilter';

const STATUS_OPTIONS = [
  { value: undefined, label: 'All' },
  ...SHIPMENT_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] })),
];

interface ShipmentFiltersProps {
  filter: ShipmentFilter;
  onChange: (filter: ShipmentFilter) => void;
}

export function ShipmentFilters({ filter, onChange }: ShipmentFiltersProps): ReactElement {
  return (
    <>
      <SearchField
        placeholder="Order, name or tracking no."
        value={filter.search ?? ''}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <Chips
        label="Status"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
    </>
  );
}
