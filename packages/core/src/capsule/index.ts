export * from './audio-formats';
