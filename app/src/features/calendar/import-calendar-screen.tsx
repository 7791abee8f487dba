import { eventKind, type ParsedCalendar, planCalendarImport, readCalendarFile } from '@vault/core/calendar';
import { useMemo, useState } from 'react';
import { ImportPreview } from '../../shared/imports/import-preview';
import { ImportScreen } from '../../shared/imports/import-screen';
import { useSession } from '../../shared/session';
import { ListRow, RowGroup, SwitchRow, Text } from '../../ui';
import { describeEvent } from './descriptions';

const SOURCES = [
  { title: 'Google Calendar', subtitle: 'On a computer: Settings, Import & export, Export. Choose the ZIP as it is.' },
  { title: 'Apple Calendar', subtitle: 'On a Mac: File, Export, Export.' },
  { title: 'Outlook, Cozi and others', subtitle: 'Save, export or download the calendar as an .ics file.' },
];

function CalendarPreview({ parsed }: { parsed: ParsedCalendar }) {
  const { memberId, ports } = useSession();
  const [isOwnCalendar, setIsOwnCalendar] = useState(true);
  const plan = useMemo(
    () => planCalendarImport(parsed, isOwnCalendar ? [memberId] : []),
    [parsed, isOwnCalendar, memberId],
  );
  const zone = ports.clock.getTimeZone();
  return (
    <ImportPreview plan={plan} kind={eventKind} noun={['event']} getSubtitle={(event) => describeEvent(event, zone)}>
      <SwitchRow
        label="These are my own events"
        hint={
          isOwnCalendar
            ? 'They get your colour, and only you get their notifications.'
            : 'Everyone who can see them gets their notifications.'
        }
        value={isOwnCalendar}
        onChange={setIsOwnCalendar}
      />
    </ImportPreview>
  );
}

export function ImportCalendarScreen() {
  const { clock } = useSession().ports;
  return (
    <ImportScreen
      title="Import a calendar"
      parseFile={(bytes, yieldIfDue) => readCalendarFile(bytes, clock.getTimeZone(), yieldIfDue)}
      renderPreview={(parsed) => <CalendarPreview parsed={parsed} />}
    >
      <Text>Bring in your events, with their repeats and reminders.</Text>
      <RowGroup>
        {SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </RowGroup>
    </ImportScreen>
  );
}
