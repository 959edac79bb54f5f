export * from './account';
export * from './auth';
export * from './catalog';
export * from './error';
export * from './rights';
export * from './runs';
export * from './schedules';
export * from './sharing';
