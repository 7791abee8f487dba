// Everything that only an unlocked vault needs. Reach it only by `import()` of this file, so that a browser shows
// Welcome and the lock screen without it.
export { FEATURES } from './features';
export { SessionRoot } from './session-root';
