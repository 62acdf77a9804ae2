export * from './errors';
export * from './import';
export * from './legacy-account';
