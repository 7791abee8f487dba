import { capsuleKind, isCapsuleOpen, listWaitingCapsules } from '@vault/core/capsule';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { useRecordQuery } from '../../shared/records/hooks';
import { defineKindView } from '../../shared/records/kind-view';
import { ListRow } from '../../ui';
import { CapsuleDetail, describeCapsule } from './capsule-detail';
import { CapsuleForm } from './capsule-form';
import { CapsulesScreen } from './capsules-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    capsules: undefined;
  }
}

function CapsuleLink() {
  const { openScreen } = useNavigation();
  const waitingCount = useRecordQuery(listWaitingCapsules).length;
  return (
    <ListRow
      icon={Hourglass}
      title="Time capsule"
      subtitle={waitingCount > 0 ? `${waitingCount} waiting for you` : 'Messages for a day to come'}
      onPress={() => openScreen('capsules')}
    />
  );
}

export const capsuleFeature: Feature = {
  screens: { capsules: CapsulesScreen },
  kindViews: [
    defineKindView({
      kind: capsuleKind,
      label: 'Time capsule',
      icon: Hourglass,
      getSubtitle: describeCapsule,
      Detail: CapsuleDetail,
      Form: CapsuleForm,
      getHiddenActions: (record, session) => (isCapsuleOpen(session, record) ? ['share', 'edit'] : ['share']),
    }),
  ],
  slots: { familyLink: CapsuleLink },
};
