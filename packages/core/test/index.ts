export * from './any-run';
export * from './any-schedule';
export * from './build-schedule';
export * from './large-schedule';
export * from './play-run';
