export * from './can-plan';
export * from './missed-waits';
export * from './plan';
export * from './plan-schedule';
export * from './setting';
