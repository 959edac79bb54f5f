export * from './compose';
export * from './merge';
export * from './outline';
export * from './planning';
export * from './run';
export * from './schedule';
export * from './text';
export * from './voice';
