export * from './any-schedule';
export * from './build-schedule';
export * from './large-schedule';
