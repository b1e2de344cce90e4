export { server } from './server';
export { network } from './network';
export * from './app';
export * from './signIn';
