import type { Feature } from '../../shared/feature';
import { RecoveryCodeLink, RecoveryCodeScreen } from './recovery-code-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    'recovery-code': undefined;
  }
}

export const recoveryFeature: Feature = {
  screens: { 'recovery-code': RecoveryCodeScreen },
  slots: { settingsLink: RecoveryCodeLink },
};
