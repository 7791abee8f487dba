import type { Observable } from '@vault/core';
import type { PushService } from '@vault/core/notifications';

/** `denied` means that only the system's settings can change it; `undetermined` that the app may still ask. */
export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface PushPort {
  service: PushService;
  getPermission(): Promise<PushPermission>;
  /** Shows the system's prompt. A browser requires the call to come from a tap. */
  requestPermission(): Promise<PushPermission>;
  /** Requires the permission. Resolves to an Expo push token, or to a Web Push subscription as JSON. */
  getToken(server: { webPushPublicKey?: string }): Promise<string>;
  /**
   * The `reference` of the notification that was last tapped, including the one that launched the app.
   * The app resets it to undefined once the vault is unlocked and the item is being opened.
   */
  tappedReference: Observable<string | undefined>;
}
