export { server } from './server';
export { network } from './network';
export * from './app';
export { createFakePushGateway } from './fakeServices';
export * from './signIn';
