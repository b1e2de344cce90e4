export { DispatchBar } from './DispatchBar';
export { NoShipments } from './NoShipments';
export { PrintSelectionBar } from './PrintSelectionBar';
export { ShipmentDetail } from './ShipmentDetail';
export { ShipmentFilters } from './ShipmentFilters';
export { ShipmentList } from './ShipmentList';
export { TrackingNoChip } from './TrackingNoChip';
