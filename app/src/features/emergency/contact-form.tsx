import { getDefaultSharing } from '@vault/core';
import { contactFormSchema, type EmergencyContact, emergencyContactKind, toContactInput } from '@vault/core/emergency';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useAppForm, validateWith } from '../../shared/form';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { Button, Card, IconButton } from '../../ui';

export function ContactForm({ record, draft }: FormProps<EmergencyContact>) {
  const kind = emergencyContactKind;
  const saveRecord = useSaveRecord(kind, record);
  const form = useAppForm({
    defaultValues: { ...toContactInput(record?.data ?? draft), sharing: record?.sharing ?? getDefaultSharing(kind) },
    ...validateWith(contactFormSchema),
    onSubmit: ({ value }) => saveRecord(contactFormSchema.parse(value), { sharing: value.sharing }),
  });
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit contact' : 'New emergency contact'}>
        <form.AppField name="name">
          {(field) => <field.Text label="Name" autoCapitalize="words" autoFocus={!record} />}
        </form.AppField>
        <form.AppField name="role">
          {(field) => <field.Text label="Who they are" placeholder="Neighbour, doctor, school…" />}
        </form.AppField>
        <form.AppField name="phones" mode="array">
          {(phones) => (
            <>
              {phones.state.value.map((_phone, index) => (
                <Card key={index}>
                  <form.AppField name={`phones[${index}].number`}>
                    {(field) => (
                      <field.Text
                        label={index === 0 ? 'Phone number' : `Phone number ${index + 1}`}
                        inputMode="tel"
                        trailing={
                          <IconButton
                            label={`Remove phone number ${index + 1}`}
                            icon={X}
                            onPress={() => phones.removeValue(index)}
                          />
                        }
                      />
                    )}
                  </form.AppField>
                  <form.AppField name={`phones[${index}].label`}>
                    {(field) => <field.Text label="Label" placeholder="Mobile, home, out of hours…" />}
                  </form.AppField>
                </Card>
              ))}
              <Button
                label="Add a phone number"
                icon={Plus}
                isCompact
                onPress={() => phones.pushValue({ label: '', number: '' })}
              />
            </>
          )}
        </form.AppField>
        <form.AppField name="emails">
          {(field) => <field.Text label="Email" inputMode="email" autoCapitalize="none" />}
        </form.AppField>
        <form.AppField name="address">{(field) => <field.Text label="Address" multiline />}</form.AppField>
        <form.AppField name="notes">{(field) => <field.Text label="Notes" multiline />}</form.AppField>
        <form.AppField name="sharing">{(field) => <field.Sharing kind={kind} record={record} />}</form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}
