import { addMonths } from '@vault/core/days';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo, useState } from 'react';
import { Button, Column, EmptyState, formatDay, MAX_CONTENT_WIDTH } from '../../ui';
import { useCalendarDays, useOverdueEntries } from './calendar-state';
import { EntryList } from './entry-list';
import type { CalendarViewProps } from './view-props';

const MONTHS_PER_PAGE = 2;
const MAX_MONTH_COUNT = 12;

export function AgendaView({ index, selectedDay, today, personId }: CalendarViewProps) {
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const to = addMonths(selectedDay, monthCount);
  const days = useCalendarDays(index, { from: selectedDay, to }, personId);
  const overdueEntries = useOverdueEntries(index, today, personId);
  const sections = useMemo(
    () => (selectedDay === today ? [{ entries: overdueEntries }, ...days] : days),
    [selectedDay, today, overdueEntries, days],
  );
  const footer = (
    <Column padding="md" align="center">
      <Button
        label="Show later dates"
        variant="plain"
        isCompact
        onPress={() => setMonthCount(monthCount + MONTHS_PER_PAGE)}
      />
    </Column>
  );
  return (
    <Column grow style={{ maxWidth: MAX_CONTENT_WIDTH }}>
      <EntryList
        key={selectedDay}
        sections={sections}
        today={today}
        footer={monthCount < MAX_MONTH_COUNT ? footer : null}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={`Nothing before ${formatDay(to)}`}
            message="Choose Add event, or import the calendar you use now."
          />
        }
      />
    </Column>
  );
}
