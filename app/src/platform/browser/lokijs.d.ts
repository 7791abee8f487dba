declare module 'lokijs/src/incremental-indexeddb-adapter' {
  export default class IncrementalIndexedDbAdapter {
    deleteDatabase(name: string, callback: () => void): void;
  }
}
