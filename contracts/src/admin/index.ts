export * from './audit';
export * from './lockers';
export * from './merchants';
export * from './points';
export * from './users';
