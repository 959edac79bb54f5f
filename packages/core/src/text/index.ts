export { findLengths, type Mention } from './duration/mentions';
export { findNumbers, type FoundNumber } from './duration/numbers';
export * from './duration/read-duration';
export * from './duration/read-length';
