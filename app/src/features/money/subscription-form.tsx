import { getDefaultSharing } from '@vault/core';
import { getToday } from '@vault/core/days';
import {
  createSubscriptionFormValues,
  findNextDueDay,
  resolveEditedDueDay,
  type Subscription,
  subscriptionFormSchema,
  subscriptionKind,
} from '@vault/core/money';
import { useState } from 'react';
import { AMOUNT_FIELDS, AmountFields } from '../../shared/amount-fields';
import { useAppForm, validateWith } from '../../shared/form';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { useSession } from '../../shared/session';
import { MultiChoiceField, type Option } from '../../ui';
import { REPEAT_LABELS } from './descriptions';
import { usePersonOptions } from './person-options';
import { REMINDER_OPTIONS } from './reminder-options';

const PERIOD_OPTIONS: Option<Subscription['period']>[] = [
  { value: 'month', label: REPEAT_LABELS.monthly },
  { value: 'year', label: REPEAT_LABELS.yearly },
];

export function SubscriptionForm({ record, draft = {} }: FormProps<Subscription>) {
  const session = useSession();
  const saveRecord = useSaveRecord(subscriptionKind, record);
  const [today] = useState(() => getToday(session.ports.clock));
  const [defaultValues] = useState(() => {
    const values = createSubscriptionFormValues(session, record?.data ?? draft);
    const nextDue = (record && findNextDueDay(record.data, today)) ?? values.nextDue;
    return { ...values, nextDue, sharing: record?.sharing ?? getDefaultSharing(subscriptionKind) };
  });
  const form = useAppForm({
    defaultValues,
    ...validateWith(subscriptionFormSchema),
    onSubmit({ value: { sharing, ...values } }) {
      const edited = subscriptionFormSchema.parse(values);
      const nextDue = record ? resolveEditedDueDay(record.data, edited, today) : edited.nextDue;
      return saveRecord({ ...edited, nextDue }, { sharing });
    },
  });
  const personOptions = usePersonOptions([defaultValues.payerId]);
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit subscription' : 'New subscription'}>
        <form.AppField name="name">{(field) => <field.Text label="Name" autoFocus={!record} />}</form.AppField>
        <AmountFields form={form} fields={AMOUNT_FIELDS} />
        <form.AppField name="period">
          {(field) => <field.Choice label="Renews" options={PERIOD_OPTIONS} />}
        </form.AppField>
        <form.AppField name="nextDue">{(field) => <field.Date label="Next payment" />}</form.AppField>
        <form.AppField name="payerId">
          {(field) => <field.Choice label="Paid by" options={personOptions} />}
        </form.AppField>
        <form.AppField name="reminderDays">
          {(field) => (
            <MultiChoiceField
              label="Reminders"
              hint="Before each renewal, and before a free trial ends."
              options={REMINDER_OPTIONS}
              value={field.state.value}
              onChange={field.handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="trialEndDate">
          {(field) => <field.Date label="Free trial ends" hint="Leave it empty if there is no trial." isClearable />}
        </form.AppField>
        <form.AppField name="endDate">
          {(field) => <field.Date label="End date" hint="It won’t renew on or after this day." isClearable />}
        </form.AppField>
        <form.AppField name="notes">{(field) => <field.Text label="Notes" multiline />}</form.AppField>
        <form.AppField name="sharing">
          {(field) => <field.Sharing kind={subscriptionKind} record={record} />}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}
