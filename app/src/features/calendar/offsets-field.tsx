import { MINUTES_PER_DAY } from '@vault/core/days';
import { useState } from 'react';
import { MultiChoiceField, type MultiChoiceFieldProps } from '../../ui';
import { describeOffset } from './descriptions';

const TIMED_OFFSETS = [0, 10, 30, 60, MINUTES_PER_DAY, 7 * MINUTES_PER_DAY];
const ALL_DAY_OFFSETS = [0, 1, 7, 30].map((dayCount) => dayCount * MINUTES_PER_DAY);

interface OffsetsFieldProps extends Pick<MultiChoiceFieldProps<number>, 'value' | 'onChange' | 'error'> {
  isAllDay: boolean;
}

export function OffsetsField({ isAllDay, ...field }: OffsetsFieldProps) {
  // An imported offset stays on offer after it is switched off.
  const [initialOffsets] = useState(field.value);
  const offsets = new Set([...(isAllDay ? ALL_DAY_OFFSETS : TIMED_OFFSETS), ...initialOffsets, ...field.value]);
  return (
    <MultiChoiceField
      {...field}
      label="Notifications"
      hint={`Sent ${isAllDay ? 'in the morning ' : ''}to the members chosen above, or else to everyone who can see this.`}
      options={[...offsets].sort((a, b) => a - b).map((value) => ({ value, label: describeOffset(value, isAllDay) }))}
    />
  );
}
