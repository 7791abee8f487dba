import { getDefaultSharing } from '@vault/core';
import {
  BLOOD_GROUPS,
  type Medical,
  MEDICAL_FIELD_LABELS,
  MEDICAL_FIELDS,
  type MedicalField,
  medicalKind,
} from '@vault/core/emergency';
import { useAppForm, validateWith } from '../../shared/form';
import { toPersonOption, useHousehold } from '../../shared/people';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import type { TextFieldProps } from '../../ui';

const BLOOD_GROUP_OPTIONS = [
  { value: '', label: 'Not known' },
  ...BLOOD_GROUPS.map((value) => ({ value, label: value })),
];
const MULTILINE_PROPS = { multiline: true, style: { minHeight: 76 } };

const TEXT_FIELD_PROPS: Partial<Record<MedicalField, Partial<TextFieldProps>>> = {
  allergies: MULTILINE_PROPS,
  medicines: { ...MULTILINE_PROPS, hint: 'With the dose, and how often' },
  conditions: MULTILINE_PROPS,
  doctorPhone: { inputMode: 'tel' },
  notes: MULTILINE_PROPS,
};

export function MedicalForm({ record, draft }: FormProps<Medical>) {
  const saveRecord = useSaveRecord(medicalKind, record);
  const personOptions = useHousehold().map(toPersonOption);
  const initial = record?.data ?? draft;
  const texts = Object.fromEntries(MEDICAL_FIELDS.map((name) => [name, initial?.[name] ?? '']));
  const form = useAppForm({
    defaultValues: {
      ...(texts as Record<MedicalField, string>),
      personId: initial?.personId ?? '',
      sharing: record?.sharing ?? getDefaultSharing(medicalKind),
    },
    ...validateWith(medicalKind.schema),
    onSubmit: ({ value: { sharing, ...data } }) => saveRecord(data, { sharing }),
  });
  return (
    <form.AppForm>
      <form.Screen title="Medical information">
        <form.AppField name="personId">
          {(field) => <field.Choice label="About" options={personOptions} />}
        </form.AppField>
        {MEDICAL_FIELDS.map((name) => (
          <form.AppField key={name} name={name}>
            {(field) =>
              name === 'bloodGroup' ? (
                <field.Choice label={MEDICAL_FIELD_LABELS[name]} options={BLOOD_GROUP_OPTIONS} />
              ) : (
                <field.Text label={MEDICAL_FIELD_LABELS[name]} {...TEXT_FIELD_PROPS[name]} />
              )
            }
          </form.AppField>
        ))}
        <form.AppField name="sharing">{(field) => <field.Sharing kind={medicalKind} record={record} />}</form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}
