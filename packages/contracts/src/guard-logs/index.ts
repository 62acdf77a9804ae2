export * from './events';
export * from './guard-log';
