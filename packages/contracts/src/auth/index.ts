export * from './device';
export * from './errors';
export * from './identifiers';
export * from './sign-in';
export * from './staff';
