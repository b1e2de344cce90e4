export { History } from './History';
export { IdPhotoViewer } from './IdPhotoViewer';
