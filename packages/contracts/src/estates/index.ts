export * from './address';
export * from './errors';
export * from './estate';
export * from './estate-qr';
export * from './events';
export * from './settings';
export * from './unit';
