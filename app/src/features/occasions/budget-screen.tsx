import { budgetFormSchema, createAmountValues, getOccasionCosts, removeBudget, setBudget } from '@vault/core/money';
import { useState } from 'react';
import { AMOUNT_FIELDS, AmountFields } from '../../shared/amount-fields';
import { useAction } from '../../shared/async-state';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { useSession } from '../../shared/session';
import { Button, ErrorBanner, Text } from '../../ui';

export function BudgetScreen({ params: { id: occasionId } }: { params: { id: string } }) {
  const session = useSession();
  const { goBack } = useNavigation();
  const [budget] = useState(() => getOccasionCosts(session, occasionId).budget);
  const [defaultValues] = useState(() => createAmountValues(session, budget ?? {}));
  const remove = useAction(() => removeBudget(session, occasionId).then(goBack));
  const form = useAppForm({
    defaultValues,
    ...validateWith(budgetFormSchema),
    onSubmit: ({ value }) => setBudget(session, occasionId, budgetFormSchema.parse(value)).then(goBack),
  });
  return (
    <form.AppForm>
      <form.Screen title="Budget">
        <AmountFields form={form} fields={AMOUNT_FIELDS} />
        <Text variant="caption">Everyone who can see the occasion can see its budget.</Text>
        {budget && <Button label="Remove budget" variant="danger" isBusy={remove.isBusy} onPress={remove.run} />}
        <ErrorBanner message={remove.error} />
      </form.Screen>
    </form.AppForm>
  );
}
