export * from './errors';
export * from './events';
export * from './markdown';
export * from './notice';
