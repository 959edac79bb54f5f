export * from './equipment';
export * from './schema';
export * from './single-line';
export { scheduleFromOutline, type ScheduleHeader } from './to-schedule';
