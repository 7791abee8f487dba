import type { Sharing, StoredFile } from '@vault/core';
import {
  CHILD_LABELS,
  hasPartnershipEnded,
  PARENT_LABELS,
  PARTNER_STATUS_LABELS,
  personFormSchema,
  type PersonInput,
  toDateInput,
  toPartnerInput,
} from '@vault/core/tree';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { validateWith, withForm } from '../../shared/form';
import { Button, Card, Column, IconButton, type Option, Row, Section } from '../../ui';
import { PartialDateField } from './partial-date-field';

export type PersonFormValues = PersonInput & { photo: StoredFile | undefined; sharing: Sharing };

/** `withForm` reads only the types of these options. */
const FORM_OPTIONS = { defaultValues: {} as PersonFormValues, ...validateWith(personFormSchema) };

const LINEAGE_SECTIONS = {
  parents: { title: 'Parents', label: 'Parent', typeLabels: PARENT_LABELS },
  children: { title: 'Children', label: 'Child', typeLabels: CHILD_LABELS },
};

function toOptions(labels: Record<string, string>): Option<string>[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

function AddLinkButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <Button label={`Link a ${label.toLowerCase()}`} icon={Plus} isCompact onPress={onPress} />;
}

function RemovableRow({ label, onRemove, children }: { label: string; onRemove: () => void; children: ReactNode }) {
  return (
    <Row gap="xs" align="flex-end">
      <Column grow>{children}</Column>
      <IconButton label={`Remove ${label.toLowerCase()}`} icon={X} onPress={onRemove} />
    </Row>
  );
}

export const DateFormField = withForm({
  ...FORM_OPTIONS,
  props: {} as { name: 'birth' | 'death' | `partners[${number}].${'start' | 'end'}`; label: string; hint?: string },
  render: ({ form, name, label, hint }) => (
    <form.AppField name={name}>
      {({ state, handleChange }) => (
        <PartialDateField
          label={label}
          hint={hint}
          value={state.value}
          onChange={handleChange}
          error={state.meta.errors[0]}
        />
      )}
    </form.AppField>
  ),
});

export const LineageFields = withForm({
  ...FORM_OPTIONS,
  props: {} as { name: keyof typeof LINEAGE_SECTIONS; personOptions: Option<string>[] },
  render({ form, name, personOptions }) {
    const { title, label, typeLabels } = LINEAGE_SECTIONS[name];
    return (
      <form.AppField name={name} mode="array">
        {(links) => (
          <Section
            title={title}
            action={<AddLinkButton label={label} onPress={() => links.pushValue({ personId: '', type: 'birth' })} />}
          >
            {links.state.value.map((_link, index) => (
              <Card key={index}>
                <RemovableRow label={`${label} ${index + 1}`} onRemove={() => links.removeValue(index)}>
                  <form.AppField name={`${name}[${index}].personId`}>
                    {(field) => <field.Select label={`${label} ${index + 1}`} options={personOptions} />}
                  </form.AppField>
                </RemovableRow>
                <form.AppField name={`${name}[${index}].type`}>
                  {(field) => <field.Choice label="Related as" options={toOptions(typeLabels)} />}
                </form.AppField>
              </Card>
            ))}
          </Section>
        )}
      </form.AppField>
    );
  },
});

export const PartnerFields = withForm({
  ...FORM_OPTIONS,
  props: {} as { personOptions: Option<string>[] },
  render: ({ form, personOptions }) => (
    <form.AppField name="partners">
      {(links) => (
        <Section
          title="Partners"
          action={
            <AddLinkButton
              label="Partner"
              onPress={() => links.pushValue(toPartnerInput({ personId: '', status: 'married' }))}
            />
          }
        >
          {links.state.value.map((link, index) => (
            <Card key={index}>
              <RemovableRow label={`Partner ${index + 1}`} onRemove={() => links.removeValue(index)}>
                <form.AppField name={`partners[${index}].personId`}>
                  {(field) => <field.Select label={`Partner ${index + 1}`} options={personOptions} />}
                </form.AppField>
              </RemovableRow>
              <form.AppField
                name={`partners[${index}].status`}
                listeners={{
                  onChange({ value: status }) {
                    if (!hasPartnershipEnded({ status })) form.setFieldValue(`partners[${index}].end`, toDateInput());
                  },
                }}
              >
                {(field) => <field.Choice label="They are" options={toOptions(PARTNER_STATUS_LABELS)} />}
              </form.AppField>
              <DateFormField form={form} name={`partners[${index}].start`} label="From" />
              {hasPartnershipEnded(link) && <DateFormField form={form} name={`partners[${index}].end`} label="Until" />}
            </Card>
          ))}
        </Section>
      )}
    </form.AppField>
  ),
});
