export { ParcelCounts } from './ParcelCounts';
export { ParcelDetail } from './ParcelDetail';
export { ParcelList } from './ParcelList';
