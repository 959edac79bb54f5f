export * from './utterance-splitter';
export * from './voice-command';
