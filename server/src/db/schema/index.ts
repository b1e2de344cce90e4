export * from './audit';
export * from './handovers';
export * from './idempotency';
export * from './merchants';
export * from './oneTimeCodes';
export * from './points';
export * from './shipments';
export * from './users';
