import type { PushSender } from '@vault/server';

/** Sends each message through the service that issued its token. A browser's token is a JSON object. */
export function combinePushSenders({ expo, web }: { expo?: PushSender; web?: PushSender }): PushSender | undefined {
  if (!expo || !web) return expo ?? web;
  return {
    services: [...expo.services, ...web.services],
    webPushPublicKey: web.webPushPublicKey,
    sendPush: (message) => (message.to.startsWith('{') ? web : expo).sendPush(message),
    collectUnregisteredTokens: expo.collectUnregisteredTokens,
  };
}
