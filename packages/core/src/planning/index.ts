export * from './can-plan';
export * from './explain-start';
export * from './longest-chain';
export * from './missed-waits';
export * from './plan';
export * from './plan-schedule';
export * from './resource-usage';
export * from './setting';
