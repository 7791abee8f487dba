import { useStore } from '@tanstack/react-form';
import { followStartChange, loadTimeZoneNames } from '@vault/core/calendar';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useLoadedValue } from '../../shared/async-state';
import { withForm } from '../../shared/form';
import { usePlatform } from '../../shared/platform';
import { type Option, Row, useFontScale } from '../../ui';
import { describeZone } from './descriptions';
import { EVENT_FORM_OPTIONS } from './form-options';

function useZoneOptions(chosenZone: string): Option<string>[] {
  const [deviceZone] = useState(usePlatform().clock.getTimeZone);
  const names = useLoadedValue(loadTimeZoneNames).value;
  return useMemo(() => {
    // Aliases of one zone often name the same city. The first is kept.
    const optionsByCity = new Map<string, Option<string>>();
    for (const value of [chosenZone, deviceZone, ...(names ?? [])]) {
      const label = describeZone(value);
      if (!optionsByCity.has(label)) optionsByCity.set(label, { value, label });
    }
    return [...optionsByCity.values()];
  }, [chosenZone, deviceZone, names]);
}

export const TimeFields = withForm({
  ...EVENT_FORM_OPTIONS,
  render: function TimeFields({ form }) {
    const { type, isAllDay, timeZone, startDay, startTime } = useStore(form.store, ({ values }) => values);
    const fontScale = useFontScale();
    const zoneOptions = useZoneOptions(timeZone);
    const lastCompleteStart = useRef({ startDay, startTime });

    function moveDependentFields(): void {
      const { values } = form.state;
      const changes = followStartChange(lastCompleteStart.current, values);
      if (!changes) return;
      lastCompleteStart.current = values;
      form.setFieldValue('endDay', changes.endDay);
      form.setFieldValue('endTime', changes.endTime);
      form.setFieldValue('repeat', changes.repeat);
    }

    function renderRow(name: 'start' | 'end', dayLabel: string, timeLabel: string) {
      const listeners = name === 'start' ? { onChange: moveDependentFields } : undefined;
      return (
        <Row gap="sm" align="flex-start" wrap>
          <View style={{ flexGrow: 3, flexShrink: 1, flexBasis: 172 * fontScale }}>
            <form.AppField name={`${name}Day`} listeners={listeners}>
              {(field) => <field.Date label={dayLabel} />}
            </form.AppField>
          </View>
          {!isAllDay && (
            <View style={{ flexGrow: 2, flexShrink: 1, flexBasis: 147 * fontScale }}>
              <form.AppField name={`${name}Time`} listeners={listeners}>
                {(field) => <field.Date label={timeLabel} mode="time" />}
              </form.AppField>
            </View>
          )}
        </Row>
      );
    }

    return (
      <>
        <form.AppField name="isAllDay">{(field) => <field.Switch label="All day" />}</form.AppField>
        {type === 'reminder' ? renderRow('start', 'Date', 'Time') : renderRow('start', 'Start date', 'Start time')}
        {type !== 'reminder' && renderRow('end', 'End date', 'End time')}
        {!isAllDay && (
          <form.AppField name="timeZone">
            {(field) => <field.Select label="Time zone" options={zoneOptions} />}
          </form.AppField>
        )}
      </>
    );
  },
});
