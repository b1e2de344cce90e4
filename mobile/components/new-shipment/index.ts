export { NewShipmentForm } from './NewShipmentForm';
export { ShipmentCreated } from './ShipmentCreated';
