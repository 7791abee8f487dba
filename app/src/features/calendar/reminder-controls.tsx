import { type OccurrenceId, setReminderDone, type SnoozePeriod, snoozeReminder } from '@vault/core/calendar';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useState } from 'react';
import { useShowError } from '../../shared/async-state';
import { useSession } from '../../shared/session';
import { ActionSheet, Button, Card, CheckboxRow, Column, formatDateTime, Row } from '../../ui';
import { useReminderState } from './calendar-state';

const SNOOZE_CHOICES: [SnoozePeriod, string][] = [
  ['quarter-hour', 'For 15 minutes'],
  ['hour', 'For an hour'],
  ['tomorrow', 'Until tomorrow morning'],
  ['next-week', 'For a week'],
];

export function ReminderControls({ id, canEdit }: { id: OccurrenceId; canEdit: boolean }) {
  const session = useSession();
  const showError = useShowError();
  const [isSnoozing, setIsSnoozing] = useState(false);
  const { isDone = false, snoozedUntil = 0 } = useReminderState(id) ?? {};
  const actions = SNOOZE_CHOICES.map(([period, title]) => ({
    title,
    icon: AlarmClock,
    onPress: () => void snoozeReminder(session, id, period).catch(showError),
  }));
  return (
    <Card padding="md">
      <Row>
        <Column grow>
          <CheckboxRow
            label="Done"
            hint={
              snoozedUntil > session.ports.clock.getTime() ? `Snoozed until ${formatDateTime(snoozedUntil)}` : undefined
            }
            value={isDone}
            isDisabled={!canEdit}
            onChange={(value) => void setReminderDone(session, id, value).catch(showError)}
          />
        </Column>
        {canEdit && !isDone && (
          <Button label="Snooze" icon={AlarmClock} isCompact onPress={() => setIsSnoozing(true)} />
        )}
      </Row>
      <ActionSheet title="Snooze" isOpen={isSnoozing} onClose={() => setIsSnoozing(false)} actions={actions} />
    </Card>
  );
}
