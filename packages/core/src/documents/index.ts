export * from './expiry';
export * from './import-page';
export * from './pages';
export * from './pdf-copy';
export type * from './ports';
export * from './read-text';
export * from './reading-queue';
export * from './split';
export * from './suggestions';
