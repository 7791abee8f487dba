import DateTimePicker from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { use, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from './button';
import { CurrentTimeContext } from './current-time';
import type { DateInputProps } from './date-input-props';
import { formatDay, formatTimeOfDay, toLocalDay, toLocalTimeOfDay } from './format';
import { PickerButton } from './select-field';
import { Sheet } from './sheet';

/** The system's picker: a dialog on Android, and an inline control in a sheet on iOS. */
export function DateInput({ mode, label, value, onChange, hasError }: DateInputProps) {
  const getCurrentTime = use(CurrentTimeContext);
  const [selection, setSelection] = useState<Date>();
  const isDate = mode === 'date';

  function openPicker(): void {
    const now = getCurrentTime();
    const localDateTime = isDate ? `${value}T12:00` : `${toLocalDay(now)}T${value}`;
    setSelection(new Date(value ? localDateTime : now));
  }

  function closePicker(date?: Date): void {
    setSelection(undefined);
    if (date) onChange(isDate ? toLocalDay(date.getTime()) : toLocalTimeOfDay(date.getTime()));
  }

  const formatValue = isDate ? formatDay : formatTimeOfDay;
  return (
    <>
      <PickerButton
        label={label}
        valueLabel={value ? formatValue(value) : undefined}
        icon={isDate ? Calendar : Clock}
        hasError={hasError}
        onPress={openPicker}
      />
      {selection && Platform.OS === 'android' && (
        <DateTimePicker
          mode={mode}
          value={selection}
          onValueChange={(_event, date) => closePicker(date)}
          onDismiss={() => closePicker()}
        />
      )}
      {selection && Platform.OS === 'ios' && (
        <Sheet title={label} isOpen onClose={() => closePicker()}>
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            value={selection}
            onValueChange={(_event, date) => setSelection(date)}
          />
          <Button label="Done" variant="primary" onPress={() => closePicker(selection)} />
        </Sheet>
      )}
    </>
  );
}
