export * from './access';
export * from './agent-protocol';
export * from './door';
export * from './errors';
export * from './events';
export * from './hardware';
