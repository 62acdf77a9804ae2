export * from './field-error';
export * from './join-details';
export * from './language';
export * from './pagination';
export * from './primitives';
export * from './text';
export * from './time';
export * from './typed-text';
