/** Caches the built app so that it starts without a network, and asks the browser not to evict unsynced edits. */
export function enableOfflineStart(): void {
  // Both are missing in an insecure context and may be refused in a private window; the app then works online only.
  if (!('serviceWorker' in navigator)) return;
  void Promise.allSettled([navigator.serviceWorker.register('/service-worker.js'), navigator.storage.persist()]);
}
