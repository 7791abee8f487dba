// Everything that needs the recurrence, iCalendar and time zone libraries. Reach it only by `import()` of this file:
// Expo's web build loads a module at start-up if two dynamically imported modules share it.
export { tzlib_get_timezones as listTimeZoneNames } from 'timezones-ical-library';
export { CalendarIndex } from './calendar-index';
export { listEventReminders } from './event-reminders';
export { formatCalendar } from './ics/export';
export { parseCalendarFile } from './ics/import';
export * from './series-edits';
