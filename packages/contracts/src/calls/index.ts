export * from './call';
export * from './errors';
export * from './events';
export * from './outcome';
export * from './panel';
export * from './signal';
