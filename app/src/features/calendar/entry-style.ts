import { getPerson } from '@vault/core';
import type { CalendarEntry, EventType } from '@vault/core/calendar';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import { useSessionWithPeople } from '../../shared/people';
import { type IconComponent, useTheme } from '../../ui';

export const TYPE_ICONS: Record<EventType, IconComponent> = { event: Clock, reminder: Bell, occasion: PartyPopper };

export const MAX_SHOWN_PERSON_COUNT = 3;

/** The colors of an entry's first few people, or the family's color if it names nobody. */
export function useGetEntryColors(): (entry: CalendarEntry) => string[] {
  const session = useSessionWithPeople();
  const theme = useTheme();
  return ({ personIds }) =>
    personIds.length === 0
      ? [theme.colors.primary]
      : personIds.slice(0, MAX_SHOWN_PERSON_COUNT).map((id) => theme.getAccentColor(getPerson(session, id).colorIndex));
}
