import type { CalendarIndex } from '@vault/core/calendar';

/** What the calendar screen gives each of its views. */
export interface CalendarViewProps {
  index: CalendarIndex;
  selectedDay: string;
  today: string;
  /** The local time. */
  now: string;
  firstWeekday: number;
  /** The person filter. */
  personId: string | undefined;
  /** Shows the day's own list, in the month view. */
  onSelectDay: (day: string) => void;
}
