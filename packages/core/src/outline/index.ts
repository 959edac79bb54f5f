export * from './equipment';
export * from './from-schedule';
export * from './rearrange';
export * from './schema';
export * from './single-line';
export { scheduleFromOutline, type ScheduleHeader } from './to-schedule';
