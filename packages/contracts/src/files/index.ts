export * from './errors';
export * from './file';
