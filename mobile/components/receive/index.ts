export { LockerStep } from './LockerStep';
export { ScanStep } from './ScanStep';
