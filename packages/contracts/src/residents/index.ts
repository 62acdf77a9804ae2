export * from './events';
export * from './management';
export * from './profile';
export * from './registration';
export * from './resident';
