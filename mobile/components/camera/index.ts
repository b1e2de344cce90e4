export { BarcodeScanner, type BarcodeKind } from './BarcodeScanner';
export { deviceCamera } from './deviceCamera';
export { Viewfinder } from './Viewfinder';
