import type { Feature } from '../../shared/feature';
import { RecoveryButton, RecoveryScreen } from './recovery-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    recovery: undefined;
  }
}

export const signedOutRecoveryFeature: Feature = {
  screens: { recovery: RecoveryScreen },
  slots: { welcomeAction: RecoveryButton },
};
