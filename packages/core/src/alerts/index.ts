export * from './lock-screen';
export * from './upcoming-alerts';
