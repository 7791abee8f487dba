// Runs inside the service worker. It holds no key, and shows only the generic text that the server sent.
import { TAP_PARAMETER, type TapMessage } from '../src/platform/browser/push-tap';

interface ExtendableEvent {
  waitUntil(work: Promise<unknown>): void;
}

interface WorkerEvents {
  push: ExtendableEvent & { data: { json(): { title: string; body: string; reference: string } } };
  notificationclick: ExtendableEvent & { notification: { data: string; close(): void } };
}

/** The part of `ServiceWorkerGlobalScope` in use. TypeScript's "webworker" types conflict with its "dom" types. */
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: {
    matchAll(options: {
      type: 'window';
    }): Promise<{ focus(): Promise<unknown>; postMessage(data: TapMessage): void }[]>;
    openWindow(url: string): Promise<unknown>;
  };
  addEventListener<Type extends keyof WorkerEvents>(type: Type, listener: (event: WorkerEvents[Type]) => void): void;
};

async function openApp(reference: string): Promise<unknown> {
  // The most recently focused tab comes first.
  const [tab] = await self.clients.matchAll({ type: 'window' });
  if (!tab) return self.clients.openWindow(`/?${TAP_PARAMETER}=${encodeURIComponent(reference)}`);
  tab.postMessage({ tappedReference: reference });
  return tab.focus();
}

self.addEventListener('push', (event) => {
  const { title, body, reference } = event.data.json();
  event.waitUntil(self.registration.showNotification(title, { body, data: reference, icon: '/icons/192.png' }));
});

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openApp(event.notification.data));
});
