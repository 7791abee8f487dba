import { canEditRecord, getPerson } from '@vault/core';
import { type CalendarEntry, getDayPart, setReminderDone, getOccurrenceId } from '@vault/core/calendar';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useShowError } from '../../shared/async-state';
import { PersonAvatar } from '../../shared/people';
import { useKindView } from '../../shared/records/kind-view';
import { useSession } from '../../shared/session';
import {
  Column,
  formatDay,
  formatList,
  getPressedOpacity,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Selectable,
  SPACING,
  Text,
  useTheme,
} from '../../ui';
import { useOpenEntry, useReminderState } from './calendar-state';
import { describeTimeOnDay } from './descriptions';
import { ColorBar } from './entry-pill';
import { MAX_SHOWN_PERSON_COUNT, TYPE_ICONS, useGetEntryColors } from './entry-style';

function DoneCheckbox({ entry, isDone }: { entry: CalendarEntry; isDone: boolean }) {
  const session = useSession();
  const showError = useShowError();
  const record = session.records.get(entry.recordId);
  const isDisabled = !record || !canEditRecord(session, record);
  return (
    <Selectable
      role="checkbox"
      aria-label={`Done: ${entry.title}`}
      aria-checked={isDone}
      disabled={isDisabled}
      onPress={() => void setReminderDone(session, getOccurrenceId(entry), !isDone).catch(showError)}
      style={({ pressed }) => [styles.checkbox, getPressedOpacity(pressed, isDisabled)]}
    >
      <Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'primary' : 'borderStrong'} size={28} />
    </Selectable>
  );
}

interface EntryRowProps {
  entry: CalendarEntry;
  /** Without it, the entry is overdue and shows the day on which it was due. */
  day?: string;
  /** For a list without day headings. */
  showsDay?: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, day, showsDay }: EntryRowProps) {
  const session = useSession();
  const { colors } = useTheme();
  const openEntry = useOpenEntry();
  const entryColors = useGetEntryColors()(entry);
  const kindIcon = useKindView(entry.kind)?.icon;
  const { isDone = false, snoozedUntil = 0 } = useReminderState(getOccurrenceId(entry)) ?? {};
  const { type, title, place, personIds } = entry;
  const icon = type === 'declared' ? kindIcon : type === 'occasion' ? TYPE_ICONS.occasion : undefined;
  const timeText = day ? describeTimeOnDay(entry, day) : `Was due ${formatDay(getDayPart(entry.start))}`;
  const dayText = showsDay && day && formatDay(day, { weekday: 'short', day: 'numeric', month: 'short' });
  const caption = [dayText, timeText, snoozedUntil > session.ports.clock.getTime() && 'Snoozed', place]
    .filter(Boolean)
    .join(' · ');
  const names = formatList(personIds.map((id) => getPerson(session, id).name));
  return (
    <Row gap="none">
      <Pressable
        role="button"
        aria-label={[title, caption, names].filter(Boolean).join(', ')}
        onPress={() => openEntry(entry)}
        style={({ pressed }) => [styles.row, pressed && { backgroundColor: colors.surfacePressed }]}
      >
        <ColorBar colors={entryColors} style={styles.bar} />
        <Column gap="none" grow>
          <Text variant="strong" color={isDone ? 'textMuted' : 'text'} numberOfLines={2} style={isDone && styles.done}>
            {title}
          </Text>
          <Text variant="caption" color={day ? 'textMuted' : 'warning'} numberOfLines={2}>
            {caption}
          </Text>
        </Column>
        {icon && <Icon icon={icon} color="textMuted" size={20} />}
        {personIds.length > 0 && (
          <Row gap="none">
            {personIds.slice(0, MAX_SHOWN_PERSON_COUNT).map((id, index) => (
              <View key={index} style={index > 0 && styles.overlappingAvatar}>
                <PersonAvatar personId={id} size={26} />
              </View>
            ))}
          </Row>
        )}
      </Pressable>
      {type === 'reminder' && <DoneCheckbox entry={entry} isDone={isDone} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  bar: { width: 6, borderRadius: RADIUS.pill },
  done: { textDecorationLine: 'line-through' },
  overlappingAvatar: { marginLeft: -SPACING.xs },
  checkbox: {
    width: MIN_TARGET_SIZE + SPACING.xs,
    height: MIN_TARGET_SIZE + SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
