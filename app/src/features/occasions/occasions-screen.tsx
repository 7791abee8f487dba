import { eventKind, listOccasions } from '@vault/core/calendar';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Plus from 'lucide-react-native/icons/plus';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useRecordQuery } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { Screen } from '../../shared/screen';
import { Button, EmptyState } from '../../ui';
import { List } from '../../ui/list';

export function OccasionsScreen() {
  const openNewRecordForm = useOpenNewRecordForm();
  const occasions = useRecordQuery(listOccasions);
  const planOccasion = () => openNewRecordForm(eventKind, { type: 'occasion' });
  return (
    <Screen
      title="Occasions"
      isScrollable={false}
      floatingAction={<Button label="Plan an occasion" icon={Plus} variant="primary" onPress={planOccasion} />}
    >
      <List
        items={occasions}
        getKey={({ id }) => id}
        renderItem={(record) => <RecordRow record={record} />}
        emptyState={
          <EmptyState
            icon={PartyPopper}
            title="Nothing planned yet"
            message="An occasion has a date, a checklist to share out, and a budget."
          />
        }
      />
    </Screen>
  );
}
