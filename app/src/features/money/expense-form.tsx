import { useStore } from '@tanstack/react-form';
import { eventKind } from '@vault/core/calendar';
import { getToday } from '@vault/core/days';
import {
  CATEGORIES,
  CATEGORY_LABELS,
  computeEarlierTerms,
  createExpenseFormValues,
  type EditScope,
  type Expense,
  expenseFormSchema,
  expenseKind,
  getNewExpenseSharing,
} from '@vault/core/money';
import { useState } from 'react';
import { AMOUNT_FIELDS, AmountFields } from '../../shared/amount-fields';
import { useAppForm, validateWith } from '../../shared/form';
import { useRecords } from '../../shared/records/hooks';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { useSession } from '../../shared/session';
import { MultiChoiceField, type Option } from '../../ui';
import { BalanceSharingNotice } from './balance-sharing-notice';
import { REPEAT_LABELS } from './descriptions';
import { usePersonOptions } from './person-options';
import { ReceiptField } from './receipt-field';
import { SplitValuesField } from './split-values-field';

const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, label: CATEGORY_LABELS[value] }));
const SPLIT_OPTIONS: Option<Expense['splitMethod']>[] = [
  { value: 'equal', label: 'Equally' },
  { value: 'exact', label: 'By amounts' },
  { value: 'shares', label: 'By shares' },
];
const REPEAT_OPTIONS = [
  { value: '', label: 'Never' },
  ...Object.entries(REPEAT_LABELS).map(([value, label]) => ({ value, label })),
];
const DEFAULT_SCOPE: EditScope = 'future';
const SCOPE_OPTIONS: Option<EditScope>[] = [
  { value: 'future', label: 'Future bills' },
  { value: 'latest', label: 'Latest and future' },
  { value: 'all', label: 'All bills' },
];
const REPEAT_CHANGE_HINT = 'Changing this changes past bills too. To stop the bill, set “Repeats until”.';

function useOccasionOptions(): Option<string>[] {
  return useRecords(eventKind)
    .filter(({ data }) => data.type === 'occasion')
    .map(({ id, data }) => ({ value: id, label: data.title }));
}

function useExpenseForm({ record, draft }: FormProps<Expense>) {
  const session = useSession();
  const saveRecord = useSaveRecord(expenseKind, record);
  const [defaultValues] = useState(() => ({
    ...createExpenseFormValues(session, record?.data ?? draft ?? {}),
    receipt: record?.files.find(({ id }) => id === record.data.receiptFileId) ?? null,
    scope: DEFAULT_SCOPE,
    sharing: record?.sharing ?? getNewExpenseSharing(session, draft?.occasionId),
  }));
  return useAppForm({
    defaultValues,
    ...validateWith(expenseFormSchema),
    onSubmit({ value: { receipt, scope, sharing, ...values } }) {
      const expense = expenseFormSchema.parse(values);
      const today = getToday(session.ports.clock);
      const earlierTerms = record ? computeEarlierTerms(record.data, expense, scope, today) : [];
      const files = receipt ? [receipt] : [];
      return saveRecord({ ...expense, earlierTerms, receiptFileId: receipt?.id }, { sharing, files });
    },
  });
}

export function ExpenseForm({ record, draft }: FormProps<Expense>) {
  const form = useExpenseForm({ record, draft });
  const values = useStore(form.store, (state) => state.values);
  const personIds = [values.payerId, ...values.splitAmong];
  const personOptions = usePersonOptions(record ? [record.data.payerId, ...record.data.splitAmong] : []);
  const occasionOptions = useOccasionOptions();
  const wasRepeating = record?.data.repeat !== undefined;
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit expense' : 'New expense'}>
        <form.AppField name="title">{(field) => <field.Text label="Description" autoFocus={!record} />}</form.AppField>
        <AmountFields form={form} fields={AMOUNT_FIELDS} />
        <form.AppField name="payerId">
          {(field) => <field.Choice label="Paid by" options={personOptions} />}
        </form.AppField>
        <form.AppField name="splitAmong">
          {({ state, handleChange }) => (
            <MultiChoiceField
              label="Split among"
              options={personOptions}
              value={state.value}
              error={state.meta.errors[0]}
              onChange={handleChange}
            />
          )}
        </form.AppField>
        <form.AppField name="splitMethod">
          {(field) => <field.Choice label="Split" options={SPLIT_OPTIONS} />}
        </form.AppField>
        <form.AppField name="splitValues">
          {({ state, handleChange }) => (
            <SplitValuesField values={values} error={state.meta.errors[0]} onChange={handleChange} />
          )}
        </form.AppField>
        <form.AppField name="category">
          {(field) => <field.Select label="Category" options={CATEGORY_OPTIONS} />}
        </form.AppField>
        <form.AppField name="date">
          {(field) => <field.Date label={values.repeat ? 'First bill' : 'Date'} />}
        </form.AppField>
        <form.AppField name="repeat">
          {(field) => (
            <field.Choice
              label="Repeats"
              options={REPEAT_OPTIONS}
              hint={wasRepeating ? REPEAT_CHANGE_HINT : undefined}
            />
          )}
        </form.AppField>
        {values.repeat !== '' && (
          <form.AppField name="repeatUntil">
            {(field) => <field.Date label="Repeats until" hint="Leave it empty to keep repeating." isClearable />}
          </form.AppField>
        )}
        {values.repeat !== '' && wasRepeating && (
          <form.AppField name="scope">
            {(field) => <field.Choice label="A new amount, payer or split applies to" options={SCOPE_OPTIONS} />}
          </form.AppField>
        )}
        {occasionOptions.length > 0 && (
          <form.AppField name="occasionId">
            {(field) => <field.Select label="Occasion" options={[{ value: '', label: 'None' }, ...occasionOptions]} />}
          </form.AppField>
        )}
        <form.AppField name="receipt">
          {(field) => <ReceiptField value={field.state.value} onChange={field.handleChange} />}
        </form.AppField>
        <form.AppField name="notes">{(field) => <field.Text label="Notes" multiline />}</form.AppField>
        <form.AppField name="sharing">{(field) => <field.Sharing kind={expenseKind} record={record} />}</form.AppField>
        <BalanceSharingNotice personIds={personIds} sharing={values.sharing} ownerId={record?.ownerId} />
      </form.Screen>
    </form.AppForm>
  );
}
