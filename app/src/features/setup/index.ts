import type { Feature } from '../../shared/feature';
import { SetupPrompt } from './setup-prompt';
import { SetupScreen } from './setup-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    setup: undefined;
  }
}

export const setupFeature: Feature = { screens: { setup: SetupScreen }, slots: { vaultHeader: SetupPrompt } };
