export { HeldParcelBoundary } from './HeldParcelBoundary';
export { HeldParcelDetail } from './HeldParcelDetail';
export { HeldParcelList } from './HeldParcelList';
export { InventorySummary } from './InventorySummary';
export { MoveParcelForm } from './MoveParcelForm';
