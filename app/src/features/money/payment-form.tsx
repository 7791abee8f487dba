import { useStore } from '@tanstack/react-form';
import { getDefaultSharing } from '@vault/core';
import { createPaymentFormValues, type Payment, paymentFormSchema, paymentKind } from '@vault/core/money';
import { useState } from 'react';
import { AMOUNT_FIELDS, AmountFields } from '../../shared/amount-fields';
import { useAppForm, validateWith } from '../../shared/form';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { useSession } from '../../shared/session';
import { Text } from '../../ui';
import { BalanceSharingNotice } from './balance-sharing-notice';
import { usePersonOptions } from './person-options';

export function PaymentForm({ record, draft }: FormProps<Payment>) {
  const session = useSession();
  const saveRecord = useSaveRecord(paymentKind, record);
  const [defaultValues] = useState(() => ({
    ...createPaymentFormValues(session, record?.data ?? draft ?? {}),
    sharing: record?.sharing ?? getDefaultSharing(paymentKind),
  }));
  const form = useAppForm({
    defaultValues,
    ...validateWith(paymentFormSchema),
    onSubmit: ({ value: { sharing, ...values } }) => saveRecord(paymentFormSchema.parse(values), { sharing }),
  });
  const { payerId, payeeId, sharing } = useStore(form.store, (state) => state.values);
  const personOptions = usePersonOptions([defaultValues.payerId, defaultValues.payeeId]);
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit payment' : 'Settle up'}>
        <Text color="textMuted">Record money that was handed over or sent by bank. The app doesn’t move any.</Text>
        <form.AppField name="payerId">
          {(field) => <field.Choice label="Paid by" options={personOptions} />}
        </form.AppField>
        <form.AppField name="payeeId">
          {(field) => <field.Choice label="Paid to" options={personOptions} />}
        </form.AppField>
        <AmountFields form={form} fields={AMOUNT_FIELDS} />
        <form.AppField name="date">{(field) => <field.Date label="Date" />}</form.AppField>
        <form.AppField name="notes">{(field) => <field.Text label="Notes" />}</form.AppField>
        <form.AppField name="sharing">{(field) => <field.Sharing kind={paymentKind} record={record} />}</form.AppField>
        <BalanceSharingNotice personIds={[payerId, payeeId]} sharing={sharing} ownerId={record?.ownerId} />
      </form.Screen>
    </form.AppForm>
  );
}
