export { CancelButton } from './CancelButton';
export { FlowStepper } from './FlowStepper';
export { ID_NUMBER_FIELD_PROPS } from './idNumberFieldProps';
export { IdPhoto } from './IdPhoto';
export { LockerCard } from './LockerCard';
export { LockerPicker } from './LockerPicker';
export { TodayEvents } from './TodayEvents';
