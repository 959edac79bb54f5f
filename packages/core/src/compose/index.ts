export * from './combine-schedules';
export * from './repeat-steps';
export * from './repeat-track';
