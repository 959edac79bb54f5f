export * from './combine-schedules';
export { FEWEST_TIMES } from './repeat-count';
export * from './repeat-side-by-side';
export * from './repeat-steps';
export * from './repeat-track';
export { withEnding } from './names';
