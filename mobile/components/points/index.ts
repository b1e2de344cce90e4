export { NearbyPoints } from './NearbyPoints';
export { PointPicker } from './PointPicker';
