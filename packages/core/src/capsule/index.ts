export * from '../kinds/capsule';
export * from './audio-formats';
export * from './capsules';
export * from './recording';
