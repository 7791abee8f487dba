import type { Feature } from '../../shared/feature';
import { AddPhoneButton, AddPhoneScreen } from './add-phone-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    'add-phone': undefined;
  }
}

export const signedOutDevicesFeature: Feature = {
  screens: { 'add-phone': AddPhoneScreen },
  slots: { welcomeAction: AddPhoneButton },
};
