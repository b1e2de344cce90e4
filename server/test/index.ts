export * from './clock';
export * from './database';
export * from './fixtures';
export * from './labels';
export * from './testServer';
