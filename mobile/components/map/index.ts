export { VectorMap } from './VectorMap';
