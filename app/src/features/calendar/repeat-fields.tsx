import { useStore } from '@tanstack/react-form';
import { listMonthlyModes, type Repeat } from '@vault/core/calendar';
import { daySchema, getWeekday } from '@vault/core/days';
import { useState } from 'react';
import { withForm } from '../../shared/form';
import { Card, MultiChoiceField, type Option } from '../../ui';
import { describeMonthlyMode, formatWeekday, FREQUENCY_UNITS } from './descriptions';
import { EVENT_FORM_OPTIONS } from './form-options';

const FREQUENCY_OPTIONS: Option<Repeat['frequency']>[] = [
  { value: 'none', label: 'Never' },
  { value: 'DAILY', label: 'Daily' },
  { value: 'WEEKLY', label: 'Weekly' },
  { value: 'MONTHLY', label: 'Monthly' },
  { value: 'YEARLY', label: 'Yearly' },
];
const IMPORTED_OPTION: Option<Repeat['frequency']> = { value: 'imported', label: 'As it was imported' };
const ENDING_OPTIONS: Option<Repeat['ending']>[] = [
  { value: 'never', label: 'Never' },
  { value: 'until', label: 'On a date' },
  { value: 'count', label: 'After a number of times' },
];
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const RepeatFields = withForm({
  ...EVENT_FORM_OPTIONS,
  render: function RepeatFields({ form }) {
    const {
      repeat: { frequency, ending },
      startDay,
    } = useStore(form.store, ({ values }) => values);
    const [frequencyOptions] = useState(
      frequency === 'imported' ? [IMPORTED_OPTION, ...FREQUENCY_OPTIONS] : FREQUENCY_OPTIONS,
    );
    const hasStartDay = daySchema.safeParse(startDay).success;
    return (
      <>
        <form.AppField name="repeat.frequency">
          {(field) => <field.Select label="Repeats" options={frequencyOptions} />}
        </form.AppField>
        {frequency !== 'none' && frequency !== 'imported' && (
          <Card gap="lg">
            <form.AppField name="repeat.interval">
              {(field) => <field.Text label={`Every how many ${FREQUENCY_UNITS[frequency]}s`} inputMode="numeric" />}
            </form.AppField>
            {frequency === 'WEEKLY' && hasStartDay && (
              <form.AppField name="repeat.weekdays">
                {(field) => (
                  <MultiChoiceField
                    label="On"
                    hint={`It starts on a ${formatWeekday(getWeekday(startDay), 'long')}, so that day stays chosen.`}
                    options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'short') }))}
                    value={[...new Set([...field.state.value, getWeekday(startDay)])]}
                    onChange={field.handleChange}
                  />
                )}
              </form.AppField>
            )}
            {frequency === 'MONTHLY' && hasStartDay && (
              <form.AppField name="repeat.monthlyMode">
                {(field) => (
                  <field.Choice
                    label="Which day"
                    options={listMonthlyModes(startDay).map((value) => ({
                      value,
                      label: `On ${describeMonthlyMode(value, startDay)}`,
                    }))}
                  />
                )}
              </form.AppField>
            )}
            <form.AppField name="repeat.ending">
              {(field) => <field.Choice label="Stops" options={ENDING_OPTIONS} />}
            </form.AppField>
            {ending === 'until' && (
              <form.AppField name="repeat.untilDay">{(field) => <field.Date label="Last day" />}</form.AppField>
            )}
            {ending === 'count' && (
              <form.AppField name="repeat.count">
                {(field) => <field.Text label="Number of times" inputMode="numeric" />}
              </form.AppField>
            )}
          </Card>
        )}
      </>
    );
  },
});
