import { getPerson } from '@vault/core';
import { getToday } from '@vault/core/days';
import { findNextDueDay, isInTrial, type Subscription } from '@vault/core/money';
import Repeat from 'lucide-react-native/icons/repeat';
import { PersonAvatar, useSessionWithPeople } from '../../shared/people';
import type { DetailProps } from '../../shared/records/kind-view';
import { DetailRow, formatDay, formatList, RowGroup } from '../../ui';
import { AmountCard } from './amount-card';
import { describeSubscriptionStatus } from './descriptions';
import { LinkedRecordRow } from './linked-records';
import { describeReminder } from './reminder-options';

export function SubscriptionDetail({ record: { data: subscription } }: DetailProps<Subscription>) {
  const session = useSessionWithPeople();
  const { period, payerId, endDate, reminderDays, notes, documentId } = subscription;
  const today = getToday(session.ports.clock);
  const firstDueDay = isInTrial(subscription, today) ? findNextDueDay(subscription, today) : undefined;
  const reminders = [...reminderDays].sort((a, b) => a - b).map(describeReminder);
  return (
    <>
      <AmountCard icon={Repeat} money={subscription} caption={`Every ${period}`} />
      <RowGroup>
        <DetailRow label="Status" value={describeSubscriptionStatus(session, subscription)} />
        <DetailRow label="First payment" value={firstDueDay && formatDay(firstDueDay)} />
        <DetailRow
          label="Paid by"
          value={getPerson(session, payerId).name}
          trailing={<PersonAvatar personId={payerId} size={36} />}
        />
        <DetailRow label="End date" value={endDate && formatDay(endDate)} />
        <DetailRow label="Reminders" value={formatList(reminders) || 'None'} />
        <DetailRow label="Notes" value={notes} />
        <LinkedRecordRow label="Document" recordId={documentId} />
      </RowGroup>
    </>
  );
}
