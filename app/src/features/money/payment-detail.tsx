import type { Payment } from '@vault/core/money';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useSessionWithPeople } from '../../shared/people';
import type { DetailProps } from '../../shared/records/kind-view';
import { DetailRow, formatDay, RowGroup } from '../../ui';
import { AmountCard } from './amount-card';
import { describePayment } from './descriptions';

export function PaymentDetail({ record: { data: payment } }: DetailProps<Payment>) {
  const session = useSessionWithPeople();
  return (
    <>
      <AmountCard icon={HandCoins} money={payment} caption={describePayment(session, payment)} />
      <RowGroup>
        <DetailRow label="Date" value={formatDay(payment.date)} />
        <DetailRow label="Notes" value={payment.notes} />
      </RowGroup>
    </>
  );
}
