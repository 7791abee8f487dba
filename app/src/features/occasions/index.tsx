import type { VaultRecord } from '@vault/core';
import { eventKind } from '@vault/core/calendar';
import { checklistItemKind, checklistKind, listChecklistEntries } from '@vault/core/checklists';
import { getRecordTitle } from '@vault/core/conversation';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { Feature } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { useRecord } from '../../shared/records/hooks';
import { defineKindView } from '../../shared/records/kind-view';
import { ListRow, Text } from '../../ui';
import { BudgetScreen } from './budget-screen';
import { BudgetSection } from './budget-section';
import { ChecklistForm, ChecklistItemForm } from './checklist-forms';
import { ChecklistSection, describeProgress } from './checklist-section';
import { OccasionsScreen } from './occasions-screen';

declare module '../../shared/navigation' {
  interface ScreenParams {
    occasions: undefined;
    budget: { id: string };
  }
}

function OccasionPlanner({ record }: { record: VaultRecord }) {
  const event = useRecord(eventKind, record.id);
  if (event?.data.type !== 'occasion') return null;
  return (
    <>
      <ChecklistSection parent={event} />
      <BudgetSection occasion={event} />
    </>
  );
}

function OccasionsLink() {
  const { openScreen } = useNavigation();
  return (
    <ListRow
      icon={PartyPopper}
      title="Occasions"
      subtitle="Plan a party or a trip together"
      onPress={() => openScreen('occasions')}
    />
  );
}

export const occasionsFeature: Feature = {
  screens: { occasions: OccasionsScreen, budget: BudgetScreen },
  slots: { recordSection: OccasionPlanner, familyLink: OccasionsLink },
  kindViews: [
    defineKindView({
      kind: checklistKind,
      label: 'Checklist',
      icon: ListChecks,
      vaultFilter: 'Lists',
      isAddableInVault: true,
      getSubtitle: ({ id }, session) => describeProgress(listChecklistEntries(session, id)),
      Detail: ({ record, isSnapshot }) =>
        isSnapshot ? <Text>{record.data.title}</Text> : <ChecklistSection parent={record} />,
      Form: ChecklistForm,
    }),
    defineKindView({
      kind: checklistItemKind,
      label: 'Checklist item',
      icon: ListChecks,
      getSubtitle: ({ parentId }, session) => `In ${getRecordTitle(session, parentId)}`,
      Detail: ({ record }) => <Text>{record.data.text}</Text>,
      Form: ChecklistItemForm,
    }),
  ],
};
