export { HandoverFlow } from './HandoverFlow';
export { IdVerificationForm } from './IdVerificationForm';
export { openHandover } from './openHandover';
