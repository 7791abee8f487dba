import { useState } from 'react';
import { useAppForm } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { useShareRecord } from '../../shared/records/save-record';
import { Text } from '../../ui';
import { type RecordProps, withRecord } from './with-record';

function ShareForm({ record: latestRecord, view }: RecordProps) {
  const [record] = useState(latestRecord);
  const { goBack } = useNavigation();
  const share = useShareRecord();
  const form = useAppForm({
    defaultValues: { sharing: record.sharing },
    onSubmit: ({ value }) => share(record, value.sharing).then(goBack),
  });
  return (
    <form.AppForm>
      <form.Screen title="Share">
        <Text variant="strong">{view.kind.getTitle(record.data)}</Text>
        <form.AppField name="sharing">{(field) => <field.Sharing kind={view.kind} record={record} />}</form.AppField>
        <Text variant="caption">
          People you add see it as it is now, without its history. People you remove lose it from their devices, but may
          have kept a copy.
        </Text>
      </form.Screen>
    </form.AppForm>
  );
}

export const ShareScreen = withRecord(ShareForm);
