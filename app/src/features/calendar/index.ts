import { createDocumentReminderDraft, eventKind } from '@vault/core/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { Feature } from '../../shared/feature';
import { defineKindView } from '../../shared/records/kind-view';
import { CalendarScreen } from './calendar-screen';
import { describeEvent } from './descriptions';
import { EventDetail } from './event-detail';
import { EditSeriesScreen, EventForm } from './event-form';
import { ImportCalendarScreen } from './import-calendar-screen';
import { OccurrenceScreen } from './occurrence-screen';
import { CalendarRecordSection } from './record-section';
import { TodayCard } from './today-card';

declare module '../../shared/navigation' {
  interface ScreenParams {
    /** The draft is the occurrence's original start. */
    occurrence: { id: string; draftId: string };
    /** The draft is an `EditTarget`. */
    'edit-series': { id: string; draftId: string };
    'import-calendar': undefined;
  }
}

export const calendarFeature: Feature = {
  tab: { name: 'calendar', label: 'Calendar', icon: CalendarDays, Root: CalendarScreen },
  screens: { occurrence: OccurrenceScreen, 'edit-series': EditSeriesScreen, 'import-calendar': ImportCalendarScreen },
  kindViews: [
    defineKindView({
      kind: eventKind,
      label: 'Event',
      documentDraftLabel: 'Reminder',
      icon: CalendarDays,
      getSubtitle: ({ data }, session) => describeEvent(data, session.ports.clock.getTimeZone()),
      Detail: EventDetail,
      Form: EventForm,
      createDraftFromDocument: createDocumentReminderDraft,
    }),
  ],
  slots: { vaultHeader: TodayCard, recordSection: CalendarRecordSection },
};
