import type { Feature } from '../../shared/feature';
import { usePushRegistration, useSettingsRefresh } from './push-registration';
import { useTapRouting } from './tap-routing';

function NotificationsRoot() {
  useSettingsRefresh();
  usePushRegistration();
  useTapRouting();
  return null;
}

export const notificationsFeature: Feature = { slots: { banner: NotificationsRoot } };
