export * from './access-labels';
export * from './log';
export * from './log-layouts';
