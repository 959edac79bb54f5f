export * from './duration/read-duration';
export * from './duration/read-length';
