import X from 'lucide-react-native/icons/x';
import { IconButton } from './button';
import { DateInput } from './date-input';
import type { DateInputProps } from './date-input-props';
import { Column, Row } from './layout';
import { Field, type FieldProps } from './text-field';

export interface DateFieldProps extends FieldProps, Pick<DateInputProps, 'value' | 'onChange'> {
  mode?: DateInputProps['mode'];
  isClearable?: boolean;
}

export function DateField({ mode = 'date', value, onChange, isClearable, ...field }: DateFieldProps) {
  return (
    <Field {...field}>
      <Row gap="xs">
        <Column grow>
          <DateInput
            mode={mode}
            label={field.label}
            value={value}
            onChange={onChange}
            hasError={Boolean(field.error)}
          />
        </Column>
        {isClearable && value ? (
          <IconButton label={`Clear ${field.label.toLowerCase()}`} icon={X} onPress={() => onChange('')} />
        ) : null}
      </Row>
    </Field>
  );
}
