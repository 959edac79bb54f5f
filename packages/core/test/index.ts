export * from './any-instructions';
export * from './any-run';
export * from './any-schedule';
export * from './build-schedule';
export * from './example-schedules';
export * from './large-schedule';
export * from './plans';
export * from './play-run';
