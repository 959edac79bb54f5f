export * from './copy';
export * from './create';
export * from './cycle';
export * from './limits';
export * from './lookup';
export * from './problem';
export * from './schema';
export * from './validate';
