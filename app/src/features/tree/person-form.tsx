import { getDefaultSharing, getPerson, personKind, type Session } from '@vault/core';
import {
  getFamilyGraph,
  getPersonPhoto,
  getRelatives,
  type PersonEdit,
  personFormSchema,
  saveTreePerson,
  suggestRelatives,
  toPersonInput,
} from '@vault/core/tree';
import { useState } from 'react';
import { useAppForm, validateWith } from '../../shared/form';
import { type ScreenParams, useNavigation } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { Card } from '../../ui';
import { usePersonOptions } from './family-graph';
import { DateFormField, LineageFields, PartnerFields, type PersonFormValues } from './link-fields';
import { PhotoField } from './portrait';

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: 'other', label: 'Other' },
  { value: undefined, label: 'Not given' },
];

interface FormStart {
  title: string;
  original?: PersonEdit['original'];
  values: PersonFormValues;
}

function getFormStart(
  session: Session,
  { id = '', relativeId, relation }: ScreenParams['tree-person'] = {},
): FormStart {
  const graph = getFamilyGraph(session);
  const record = session.records.getOfKind(personKind, id);
  if (record) {
    const relatives = getRelatives(graph, id);
    const values = { ...toPersonInput(record.data, relatives), photo: getPersonPhoto(record), sharing: record.sharing };
    return { title: `Edit ${record.data.name}`, original: { record, relatives }, values };
  }
  const isRelative = relativeId !== undefined && relation !== undefined;
  const input = toPersonInput({}, isRelative ? suggestRelatives(graph, relativeId, relation) : {});
  return {
    title: isRelative ? `New ${relation} of ${getPerson(session, relativeId).name}` : 'New person',
    values: { ...input, photo: undefined, sharing: getDefaultSharing(personKind) },
  };
}

export function PersonFormScreen({ params }: { params: ScreenParams['tree-person'] }) {
  const session = useSession();
  const { goBack } = useNavigation();
  // The edit is based on this state even if another version arrives meanwhile, so that neither is lost.
  const [{ title, original, values }] = useState(() => getFormStart(session, params));
  const personOptions = usePersonOptions(original?.record.id);
  // Every device reads a member's name from their record, so it stays shared with everyone.
  const isMember = original !== undefined && getPerson(session, original.record.id).member !== undefined;
  const form = useAppForm({
    defaultValues: values,
    ...validateWith(personFormSchema),
    async onSubmit({ value: { photo, sharing, ...input } }) {
      await saveTreePerson(session, { original, input, photo, sharing });
      goBack?.();
    },
  });
  return (
    <form.AppForm>
      <form.Screen title={title}>
        <form.AppField name="name">
          {(field) => <field.Text label="Name" autoCapitalize="words" autoFocus={!original} />}
        </form.AppField>
        <form.AppField name="sex">{(field) => <field.Choice label="Sex" options={SEX_OPTIONS} />}</form.AppField>
        <form.AppField name="photo">
          {(field) => <PhotoField value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <Card>
          <DateFormField form={form} name="birth" label="Born" hint="Fill in as much as you know." />
          <form.AppField name="birthPlace">{(field) => <field.Text label="Place of birth" />}</form.AppField>
        </Card>
        <form.AppField name="isDeceased" listeners={{ onChange: () => form.setFieldValue('death', values.death) }}>
          {(isDeceased) => (
            <>
              <isDeceased.Switch label="Has died" />
              {isDeceased.state.value && (
                <Card>
                  <DateFormField form={form} name="death" label="Died" />
                  <form.AppField name="deathPlace">{(field) => <field.Text label="Place of death" />}</form.AppField>
                </Card>
              )}
            </>
          )}
        </form.AppField>
        <LineageFields form={form} name="parents" personOptions={personOptions} />
        <PartnerFields form={form} personOptions={personOptions} />
        <LineageFields form={form} name="children" personOptions={personOptions} />
        <form.AppField name="notes">{(field) => <field.Text label="Notes" multiline />}</form.AppField>
        {!isMember && (
          <form.AppField name="sharing">
            {(field) => <field.Sharing kind={personKind} record={original?.record} />}
          </form.AppField>
        )}
      </form.Screen>
    </form.AppForm>
  );
}
