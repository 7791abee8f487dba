import type { Feature } from '../../shared/feature';
import { RecoveryCodeLink, RecoveryCodeScreen } from './recovery-code-screen';
import { RecoveryButton, RecoveryScreen } from './recovery-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    recovery: undefined;
    'recovery-code': undefined;
  }
}

export const recoveryFeature: Feature = {
  signedOutScreens: { recovery: RecoveryScreen },
  screens: { 'recovery-code': RecoveryCodeScreen },
  slots: { welcomeAction: RecoveryButton, settingsLink: RecoveryCodeLink },
};
