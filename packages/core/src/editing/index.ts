export * from './dependencies';
export * from './move-step';
export * from './quick-step';
export * from './resources';
export * from './review';
export * from './steps';
export * from './tracks';
export type { Direction } from './lists';
