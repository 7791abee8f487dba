import type { Feature } from '../../shared/feature';
import { CreateFamilyScreen } from './create-family-screen';
import { JoinScreen } from './join-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    'create-family': undefined;
    join: undefined;
  }
}

export const onboardingFeature: Feature = {
  screens: { 'create-family': CreateFamilyScreen, join: JoinScreen },
};
