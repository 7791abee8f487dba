import { canEditRecord, documentKind } from '@vault/core';
import {
  type EventData,
  getEventZone,
  getLocalTimes,
  getOccurrence,
  isAllDay,
  isSeries,
  type Occurrence,
} from '@vault/core/calendar';
import BellRing from 'lucide-react-native/icons/bell-ring';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { useMemo } from 'react';
import { LoadingState } from '../../shared/loading-state';
import { useRecord } from '../../shared/records/hooks';
import type { DetailProps } from '../../shared/records/kind-view';
import { RecordRow } from '../../shared/records/record-row';
import { useSession } from '../../shared/session';
import { Card, ListRow, RowGroup, Section, Text } from '../../ui';
import { AttendeeSection } from './attendee-section';
import { useCalendarIndex, useLocalClock, useOpenOccurrence } from './calendar-state';
import { describeOffset, describeRepeat, describeSpan, describeZone, formatClockTime } from './descriptions';
import { TYPE_ICONS } from './entry-style';
import { ReminderControls } from './reminder-controls';

function LinkedDocument({ documentId }: { documentId: string | undefined }) {
  const record = useRecord(documentKind, documentId);
  if (!record || record.deletedAt !== undefined) return null;
  return (
    <Section title="Document">
      <RowGroup>
        <RecordRow record={record} />
      </RowGroup>
    </Section>
  );
}

interface OccurrenceDetailProps extends DetailProps<EventData> {
  occurrence: Occurrence;
  viewerZone: string;
  onPressDate?: () => void;
  onPressSeries?: () => void;
}

export function OccurrenceDetail({
  record,
  isSnapshot,
  occurrence,
  viewerZone,
  onPressDate,
  onPressSeries,
}: OccurrenceDetailProps) {
  const session = useSession();
  const event = record.data;
  const { originalStart, place, notes, offsets, attendeeIds } = occurrence;
  const id = { eventId: record.id, originalStart };
  const isReminder = event.type === 'reminder';
  const localTimes = getLocalTimes(occurrence, viewerZone);
  const { days, times } = describeSpan(localTimes);
  const eventZone = getEventZone(event, viewerZone);
  const zoneNote =
    eventZone !== 'UTC' && localTimes.start !== occurrence.start
      ? ` (starts at ${formatClockTime(occurrence.start)} in ${describeZone(eventZone)})`
      : '';
  return (
    <>
      {isReminder && !isSnapshot && <ReminderControls id={id} canEdit={canEditRecord(session, record)} />}
      <RowGroup>
        <ListRow icon={TYPE_ICONS[event.type]} title={days} subtitle={times + zoneNote} onPress={onPressDate} />
        {isSeries(event) && (
          <ListRow
            icon={Repeat}
            title={onPressSeries ? 'Whole series' : 'Repeats'}
            subtitle={describeRepeat(event)}
            onPress={onPressSeries}
          />
        )}
        {place !== '' && <ListRow icon={MapPin} title="Place" subtitle={place} />}
        {offsets.length > 0 && (
          <ListRow
            icon={BellRing}
            title="Notifications"
            subtitle={offsets.map((offset) => describeOffset(offset, isAllDay(occurrence))).join(' · ')}
          />
        )}
      </RowGroup>
      {notes !== '' && (
        <Card>
          <Text selectable>{notes}</Text>
        </Card>
      )}
      <AttendeeSection attendeeIds={attendeeIds} replyTo={isReminder || isSnapshot ? undefined : id} />
      {!isSnapshot && <LinkedDocument documentId={event.documentId} />}
    </>
  );
}

/** A series' own screen shows its next occurrence, which is the one that a notification is usually about. */
function SeriesDetail({ record, viewerZone }: Pick<OccurrenceDetailProps, 'record' | 'viewerZone'>) {
  const loadedIndex = useCalendarIndex(viewerZone);
  const index = loadedIndex.value;
  const openOccurrence = useOpenOccurrence();
  const occurrence = useMemo(() => index?.getCurrentOccurrence(record.data), [index, record.data]);
  if (!occurrence) return <LoadingState loaded={loadedIndex} />;
  return (
    <OccurrenceDetail
      record={record}
      isSnapshot={false}
      occurrence={occurrence}
      viewerZone={viewerZone}
      onPressDate={() => openOccurrence({ eventId: record.id, originalStart: occurrence.originalStart })}
    />
  );
}

export function EventDetail({ record, isSnapshot }: DetailProps<EventData>) {
  const { zone } = useLocalClock();
  if (isSeries(record.data) && !isSnapshot) return <SeriesDetail record={record} viewerZone={zone} />;
  const occurrence = getOccurrence(record.data, record.data.start, zone);
  return <OccurrenceDetail record={record} isSnapshot={isSnapshot} occurrence={occurrence} viewerZone={zone} />;
}
