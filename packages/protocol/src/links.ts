// The paths of the links that open the app. The one-time code follows in the fragment.
export const INVITE_LINK_PATH = '/join';
export const DEVICE_LINK_PATH = '/add-phone';
