import { getToday } from '@vault/core/days';
import { sortByNextDueDay, subscriptionKind } from '@vault/core/money';
import Repeat from 'lucide-react-native/icons/repeat';
import { useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { useSession } from '../../shared/session';
import { EmptyState, ExpandableRows } from '../../ui';
import { SubscriptionTotals } from './summaries';

export function SubscriptionsView() {
  const records = sortByNextDueDay(useRecords(subscriptionKind), getToday(useSession().ports.clock));
  if (records.length === 0) {
    const message = 'Add one to see what you pay each month, and to be reminded before it renews.';
    return <EmptyState icon={Repeat} title="No subscriptions yet" message={message} />;
  }
  return (
    <>
      <SubscriptionTotals />
      <ExpandableRows title="Next to renew" items={records} renderRow={(record) => <RecordRow record={record} />} />
    </>
  );
}
