export * from './conflict';
export * from './is-same';
export * from './merge-schedules';
export * from './reload-items';
