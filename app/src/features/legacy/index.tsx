import { legacyPlanKind, refreshLegacyStatuses } from '@vault/core/legacy';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { defineKindView } from '../../shared/records/kind-view';
import { ListRow } from '../../ui';
import { LegacyBanners } from './banners';
import { ChooseRecordsScreen } from './choose-records-screen';
import { ChosenRecordNotice } from './chosen-records';
import { PlanDetail, TrustedPlanScreen } from './plan-detail';
import { PlanForm } from './plan-form';
import { PlansScreen } from './plans-screen';
import { openPlan } from './statuses';

declare module '../../shared/navigation' {
  interface ScreenParams {
    legacy: undefined;
    'legacy-trusted': { id: string };
    'legacy-items': { id: string };
  }
}

function LegacyLink() {
  const { openScreen } = useNavigation();
  return (
    <ListRow
      icon={ScrollText}
      title="Legacy plan"
      subtitle="What to pass on, and to whom"
      onPress={() => openScreen('legacy')}
    />
  );
}

export const legacyFeature: Feature = {
  screens: { legacy: PlansScreen, 'legacy-trusted': TrustedPlanScreen, 'legacy-items': ChooseRecordsScreen },
  kindViews: [
    defineKindView({
      kind: legacyPlanKind,
      label: 'Legacy plan',
      icon: ScrollText,
      Detail: PlanDetail,
      Form: PlanForm,
      getHiddenActions: () => ['share', 'delete'],
    }),
  ],
  slots: { banner: LegacyBanners, familyLink: LegacyLink, recordSection: ChosenRecordNotice },
  async openNotification(reference, { session, navigation }) {
    const statuses = await refreshLegacyStatuses(session);
    const status = statuses.find(({ id, rehearsal }) => id === reference || rehearsal?.id === reference);
    if (status) openPlan(session, navigation, status);
    return status !== undefined;
  },
};
