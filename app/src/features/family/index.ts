import Users from 'lucide-react-native/icons/users';
import { DetailPlaceholder } from '../../shared/detail-placeholder';
import type { Feature } from '../../shared/feature';
import { DepartureScreen } from './departure-screen';
import { FamilyScreen, RenameFamilyScreen } from './family-screen';
import { FounderVoteScreen } from './founder-vote';
import { InviteScreen } from './invite-screen';
import { DeleteAccountScreen, FormerMemberBanner, LeaveFamilyScreen, LeavingLinks } from './leaving';
import { MemberActions } from './member-actions';

declare module '../../shared/navigation' {
  interface ScreenParams {
    invite: undefined;
    'rename-family': undefined;
    'founder-vote': undefined;
    departure: { id: string };
    'leave-family': undefined;
    'delete-account': undefined;
  }
}

export const familyFeature: Feature = {
  tab: { name: 'family', label: 'Family', icon: Users, Root: FamilyScreen, DetailPlaceholder },
  screens: {
    invite: InviteScreen,
    'rename-family': RenameFamilyScreen,
    'founder-vote': FounderVoteScreen,
    departure: DepartureScreen,
    'leave-family': LeaveFamilyScreen,
    'delete-account': DeleteAccountScreen,
  },
  slots: { banner: FormerMemberBanner, recordSection: MemberActions, settingsSection: LeavingLinks },
};
