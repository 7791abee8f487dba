import { type DateInput, formatMonthName } from '@vault/core/tree';
import { useMemo } from 'react';
import {
  ChipGroup,
  Column,
  Field,
  type FieldProps,
  type Option,
  Row,
  SelectField,
  TextField,
  useFontScale,
} from '../../ui';

const QUALIFIER_OPTIONS: Option<DateInput['qualifier']>[] = [
  { value: undefined, label: 'Exact' },
  { value: 'about', label: 'About' },
  { value: 'before', label: 'Before' },
  { value: 'after', label: 'After' },
];

function listMonthOptions(): Option<string>[] {
  const months = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
  return [
    { value: '', label: 'Not known', shortLabel: '–' },
    ...months.map((value) => ({
      value,
      label: formatMonthName(value, 'long'),
      shortLabel: formatMonthName(value, 'short'),
    })),
  ];
}

interface PartialDateFieldProps extends FieldProps {
  value: DateInput;
  onChange: (value: DateInput) => void;
}

/** A date picker cannot leave the day or the month unknown, so each part has its own input. */
export function PartialDateField({ value, onChange, ...field }: PartialDateFieldProps) {
  const monthOptions = useMemo(listMonthOptions, []);
  const fontScale = useFontScale();
  const getPartStyle = (weight: number) => ({ flexGrow: weight, flexBasis: weight * 20 * fontScale });
  return (
    <Field {...field}>
      <Column role="group" aria-label={field.label} gap="sm">
        <Row gap="sm" align="flex-end" wrap>
          <Column style={getPartStyle(3)}>
            <TextField
              label="Day"
              inputMode="numeric"
              maxLength={2}
              value={value.day}
              onChange={(day) => onChange({ ...value, day })}
            />
          </Column>
          <Column style={getPartStyle(5)}>
            <SelectField
              label="Month"
              options={monthOptions}
              value={value.month}
              onChange={(month) => onChange({ ...value, month })}
            />
          </Column>
          <Column style={getPartStyle(4)}>
            <TextField
              label="Year"
              inputMode="numeric"
              maxLength={4}
              value={value.year}
              onChange={(year) => onChange({ ...value, year })}
            />
          </Column>
        </Row>
        {value.year ? (
          <ChipGroup
            label="How certain"
            options={QUALIFIER_OPTIONS}
            value={value.qualifier}
            onChange={(qualifier) => onChange({ ...value, qualifier })}
          />
        ) : null}
      </Column>
    </Field>
  );
}
