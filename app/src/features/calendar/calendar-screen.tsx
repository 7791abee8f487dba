import {
  type CalendarIndex,
  type CalendarView,
  eventKind,
  getDefaultTimes,
  getFirstWeekday,
  stepPeriod,
} from '@vault/core/calendar';
import { addMonths, getMonthStart } from '@vault/core/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { LoadingState } from '../../shared/loading-state';
import { Screen } from '../../shared/screen';
import { Button, ChipGroup, formatDay, IconButton, type Option, Row, SPACING, Text, useIsWide } from '../../ui';
import { AgendaView } from './agenda-view';
import { CalendarMenu } from './calendar-menu';
import { useCalendarIndex, useLocalClock } from './calendar-state';
import { MAX_GRID_FONT_SCALE } from './day-number';
import { MonthView } from './month-view';
import { PersonFilter } from './person-filter';
import { SwipeArea } from './swipe-area';
import { WeekView } from './week-view';

const VIEW_COMPONENTS = { month: MonthView, week: WeekView, agenda: AgendaView };
const VIEW_OPTIONS: Option<CalendarView>[] = [
  { value: 'month', label: 'Month' },
  { value: 'week', label: 'Week' },
  { value: 'agenda', label: 'Agenda' },
];
/** The grid of a neighboring month also shows days of the month beyond it. */
const PREFETCHED_MONTH_STEPS = [1, 2, -1, -2];

function usePrefetchedMonths(index: CalendarIndex | undefined, monthStart: string): void {
  useEffect(() => {
    const controller = new AbortController();
    void index?.prefetchMonths(
      PREFETCHED_MONTH_STEPS.map((step) => addMonths(monthStart, step)),
      controller.signal,
    );
    return () => controller.abort();
  }, [index, monthStart]);
}

export function CalendarScreen() {
  const { zone, now, today } = useLocalClock();
  const loadedIndex = useCalendarIndex(zone);
  const index = loadedIndex.value;
  const openNewRecordForm = useOpenNewRecordForm();
  const isWide = useIsWide();
  const [firstWeekday] = useState(() => getFirstWeekday(new Intl.DateTimeFormat().resolvedOptions().locale));
  const [view, setView] = useState<CalendarView>('month');
  const [personId, setPersonId] = useState<string>();
  // Until the member picks a day, the selection follows today.
  const [selectedDay = today, setSelectedDay] = useState<string>();
  usePrefetchedMonths(index, getMonthStart(selectedDay));
  const stepSelection = useCallback(
    (step: number) => setSelectedDay((day = today) => stepPeriod(view, day, step, today)),
    [view, today],
  );

  function showDay(day: string): void {
    setSelectedDay(day);
    setView('month');
  }

  function addEvent(): void {
    openNewRecordForm(eventKind, { ...getDefaultTimes(now, selectedDay), attendeeIds: personId ? [personId] : [] });
  }

  const CurrentView = VIEW_COMPONENTS[view];
  const period = view === 'week' ? 'week' : 'month';
  const addButton = <Button label="Add event" icon={Plus} variant="primary" isCompact={isWide} onPress={addEvent} />;
  const actions = (
    <>
      <PersonFilter personId={personId} onChange={setPersonId} />
      <CalendarMenu />
      {isWide && addButton}
    </>
  );
  return (
    <Screen title="Calendar" isScrollable={false} isFullWidth actions={actions} floatingAction={!isWide && addButton}>
      <Row gap="xs" justify="space-between" wrap style={styles.toolbar}>
        <ChipGroup label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
        <Row gap="none" style={isWide ? styles.widePager : styles.narrowPager}>
          <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE} style={styles.period}>
            {formatDay(selectedDay, { month: 'long', year: 'numeric' })}
          </Text>
          <Button label="Today" variant="plain" isCompact onPress={() => setSelectedDay(undefined)} />
          <IconButton label={`Previous ${period}`} icon={ChevronLeft} onPress={() => stepSelection(-1)} />
          <IconButton label={`Next ${period}`} icon={ChevronRight} onPress={() => stepSelection(1)} />
        </Row>
      </Row>
      {!index && <LoadingState loaded={loadedIndex} />}
      {index && (
        <SwipeArea onStep={stepSelection}>
          <CurrentView
            index={index}
            selectedDay={selectedDay}
            today={today}
            now={now}
            firstWeekday={firstWeekday}
            personId={personId}
            onSelectDay={showDay}
          />
        </SwipeArea>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  narrowPager: { width: '100%' },
  widePager: { minWidth: 360 },
  period: { flex: 1, paddingLeft: SPACING.xs },
});
