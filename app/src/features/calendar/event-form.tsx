import { useStore } from '@tanstack/react-form';
import type { Sharing } from '@vault/core';
import {
  applyFormValues,
  createEventDraft,
  type EditTarget,
  type EventData,
  eventKind,
  getInitialSharing,
  isSeries,
  loadEditedPart,
  saveEditedPart,
  toFormValues,
} from '@vault/core/calendar';
import { useCallback, useState } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { useDraft } from '../../shared/drafts';
import { useAppForm } from '../../shared/form';
import { LoadingScreen } from '../../shared/loading-state';
import { type ScreenParams, useNavigation } from '../../shared/navigation';
import { PeopleField } from '../../shared/people';
import type { FormProps } from '../../shared/records/kind-view';
import { NoAccessNotice } from '../../shared/records/no-access-notice';
import { useSaveRecord } from '../../shared/records/save-record';
import { useSession } from '../../shared/session';
import { ChipGroup, Text } from '../../ui';
import { TYPE_LABELS } from './descriptions';
import { EVENT_FORM_OPTIONS } from './form-options';
import { RecordRedirect } from './occurrence-screen';
import { OffsetsField } from './offsets-field';
import { RepeatFields } from './repeat-fields';
import { TimeFields } from './time-fields';

const TYPE_OPTIONS = (['event', 'reminder', 'occasion'] as const).map((value) => ({
  value,
  label: TYPE_LABELS[value],
}));
const SERIES_TITLES = { one: 'Edit this one', following: 'Edit this and following', all: 'Edit the whole series' };

/** Without `target`, it creates an event. */
function EventEditor({ event, target }: { event: EventData; target?: EditTarget }) {
  const session = useSession();
  const { goBack } = useNavigation();
  const saveNewRecord = useSaveRecord(eventKind, undefined);
  const [defaultValues] = useState(() => ({
    ...toFormValues(event, session.ports.clock.getTimeZone()),
    sharing: target?.record.sharing ?? getInitialSharing(session, event),
  }));

  async function saveEvent(edited: EventData, sharing: Sharing): Promise<void> {
    if (target) {
      await saveEditedPart(session, target, edited, sharing);
      goBack?.();
    } else {
      await saveNewRecord(edited, { sharing });
    }
  }

  const form = useAppForm({
    ...EVENT_FORM_OPTIONS,
    defaultValues,
    onSubmit: ({ value }) => saveEvent(applyFormValues(event, value), value.sharing),
  });
  const type = useStore(form.store, ({ values }) => values.type);
  const isAllDay = useStore(form.store, ({ values }) => values.isAllDay);

  function addDefaultNotification(): void {
    const { values } = form.state;
    if (values.type === 'reminder' && values.offsets.length === 0) form.setFieldValue('offsets', [0]);
  }

  const isOneOccurrence = target?.scope === 'one';
  const title =
    target && isSeries(target.record.data) ? SERIES_TITLES[target.scope] : `${target ? 'Edit' : 'New'} ${type}`;
  return (
    <form.AppForm>
      <form.Screen title={title}>
        {!isOneOccurrence && (
          <form.AppField name="type" listeners={{ onChange: addDefaultNotification }}>
            {(field) => (
              <ChipGroup label="Type" options={TYPE_OPTIONS} value={field.state.value} onChange={field.handleChange} />
            )}
          </form.AppField>
        )}
        <form.AppField name="title">
          {(field) => <field.Text label="Title" autoFocus={event.title === ''} />}
        </form.AppField>
        <TimeFields form={form} />
        {!isOneOccurrence && <RepeatFields form={form} />}
        <form.AppField name="attendeeIds">
          {(field) => (
            <PeopleField
              label={type === 'reminder' ? 'Who it’s for' : 'Who’s going'}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="offsets">
          {({ state, handleChange }) => (
            <OffsetsField
              isAllDay={isAllDay}
              value={state.value}
              error={state.meta.errors[0]}
              onChange={handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="place">{(field) => <field.Text label="Place" />}</form.AppField>
        <form.AppField name="notes">{(field) => <field.Text label="Notes" multiline />}</form.AppField>
        <form.AppField name="sharing">
          {(field) => <field.Sharing kind={eventKind} record={target?.record} />}
        </form.AppField>
        <form.Subscribe selector={({ values }) => values}>
          {({ attendeeIds, sharing }) => (
            <NoAccessNotice
              personIds={attendeeIds}
              sharing={sharing}
              ownerId={target?.record.ownerId}
              consequence="they won’t be reminded"
            />
          )}
        </form.Subscribe>
        {isOneOccurrence && <Text variant="caption">Who can see it is the same for the whole series.</Text>}
      </form.Screen>
    </form.AppForm>
  );
}

export function EventForm({ record, draft }: FormProps<EventData>) {
  const { clock } = useSession().ports;
  const [event] = useState(() => record?.data ?? createEventDraft(clock, draft));
  return <EventEditor event={event} target={record && { record, scope: 'all', originalStart: event.start }} />;
}

export function EditSeriesScreen({ params }: { params: ScreenParams['edit-series'] | undefined }) {
  const session = useSession();
  const target = useDraft(params?.draftId) as EditTarget | undefined;
  const editedPart = useLoadedValue(
    useCallback(async () => target && loadEditedPart(session, target), [session, target]),
  );
  if (!target) return <RecordRedirect id={params?.id ?? ''} />;
  if (editedPart.value) return <EventEditor event={editedPart.value} target={target} />;
  return <LoadingScreen title={SERIES_TITLES[target.scope]} loaded={editedPart} />;
}
