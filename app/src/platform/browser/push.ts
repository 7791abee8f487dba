import type { PushPort } from '../push-port';

export function createBrowserPush(): PushPort {
  return {};
}
