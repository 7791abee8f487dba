import { InputError } from '@vault/core';
import {
  type Capsule,
  createCapsuleFormSchema,
  saveCapsule,
  toCapsuleInput,
  UNLOCK_TIME_OF_DAY,
} from '@vault/core/capsule';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { toPersonOption, useMembers } from '../../shared/people';
import type { FormProps } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import { formatTimeOfDay, MultiChoiceField } from '../../ui';
import { PhotosField } from './photos-field';
import { VoiceNotesField } from './voice-notes-field';

export function CapsuleForm({ record }: FormProps<Capsule>) {
  const session = useSession();
  const { replaceScreen, goBack } = useNavigation();
  const recipientOptions = useMembers()
    .filter(({ id }) => id !== session.memberId)
    .map(toPersonOption);
  const form = useAppForm({
    // As a form value, `isRecording` makes the form ask before a recording in progress is discarded.
    defaultValues: { ...toCapsuleInput(session, record), isRecording: false },
    ...validateWith(createCapsuleFormSchema(session)),
    async onSubmit({ value }) {
      if (value.isRecording) throw new InputError('Stop the recording first, so that it is saved too.');
      const { id } = await saveCapsule(session, value, record);
      if (record) goBack?.();
      else replaceScreen('record', { id });
    },
  });
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit time capsule' : 'New time capsule'}>
        <form.AppField name="title">{(field) => <field.Text label="Title" />}</form.AppField>
        <form.AppField name="recipientIds">
          {(field) => (
            <MultiChoiceField
              label="Who it is for"
              hint="Until it opens, they see only that a capsule from you is waiting."
              options={recipientOptions}
              value={field.state.value}
              onChange={field.handleChange}
              error={field.state.meta.errors[0]}
            />
          )}
        </form.AppField>
        <form.AppField name="unlockDay">
          {(field) => <field.Date label="Opens on" hint={`At ${formatTimeOfDay(UNLOCK_TIME_OF_DAY)}, your time.`} />}
        </form.AppField>
        <form.AppField name="voiceNotes">
          {(field) => (
            <VoiceNotesField
              notes={field.state.value}
              onAdd={field.pushValue}
              onRemove={field.removeValue}
              onRecordingChange={(isRecording) => form.setFieldValue('isRecording', isRecording)}
            />
          )}
        </form.AppField>
        <form.AppField name="letter">
          {(field) => <field.Text label="Letter" multiline style={{ minHeight: 180 }} />}
        </form.AppField>
        <form.AppField name="photos">
          {(field) => (
            <PhotosField
              photos={field.state.value}
              onAdd={field.pushValue}
              onRemove={field.removeValue}
              error={field.state.meta.errors[0]}
            />
          )}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}
