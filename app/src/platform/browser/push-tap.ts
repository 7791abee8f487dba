/** The query parameter with which the service worker opens the app when no tab is open. */
export const TAP_PARAMETER = 'notification';

/** What the service worker posts to a tab that is already open. */
export interface TapMessage {
  tappedReference: string;
}
