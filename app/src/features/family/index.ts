import Users from 'lucide-react-native/icons/users';
import { DetailPlaceholder } from '../../shared/detail-placeholder';
import type { Feature } from '../../shared/feature';
import { FamilyScreen } from './family-screen';
import { InviteScreen } from './invite-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    invite: undefined;
  }
}

export const familyFeature: Feature = {
  tab: { name: 'family', label: 'Family', icon: Users, Root: FamilyScreen, DetailPlaceholder },
  screens: { invite: InviteScreen },
};
