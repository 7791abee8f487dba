import type { DataOf } from '@vault/core';
import {
  CANCELLATION_DAYS,
  createLegacyPlan,
  legacyPlanFormSchema,
  legacyPlanKind,
  MAX_INACTIVITY_DAYS,
  MIN_INACTIVITY_DAYS,
  toLegacyPlan,
} from '@vault/core/legacy';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { toPersonOption, useMembers } from '../../shared/people';
import type { FormProps } from '../../shared/records/kind-view';
import { useSaveRecord } from '../../shared/records/save-record';
import { useSession } from '../../shared/session';

const DEFAULT_INACTIVITY_DAYS = 90;

export function PlanForm({ record }: FormProps<DataOf<typeof legacyPlanKind>>) {
  const session = useSession();
  const { replaceScreen } = useNavigation();
  const saveRecord = useSaveRecord(legacyPlanKind, record);
  const plan = record && toLegacyPlan(record);
  const memberOptions = useMembers()
    .filter(({ id }) => (plan ? id === plan.trustedMemberId : id !== session.memberId))
    .map(toPersonOption);
  const form = useAppForm({
    defaultValues: {
      trustedMemberId: plan?.trustedMemberId ?? '',
      inactivityDays: String(record?.data.inactivityDays ?? DEFAULT_INACTIVITY_DAYS),
      letter: record?.data.letter ?? '',
    },
    ...validateWith(legacyPlanFormSchema),
    async onSubmit({ value }) {
      const input = legacyPlanFormSchema.parse(value);
      if (record) await saveRecord({ inactivityDays: input.inactivityDays, letter: input.letter });
      else replaceScreen('record', { id: (await createLegacyPlan(session, input)).id });
    },
  });
  return (
    <form.AppForm>
      <form.Screen title={record ? 'Edit legacy plan' : 'New legacy plan'}>
        <form.AppField name="trustedMemberId">
          {(field) => (
            <field.Choice
              label="Who you trust"
              hint="You can make another plan for someone else."
              options={memberOptions}
            />
          )}
        </form.AppField>
        <form.AppField name="inactivityDays">
          {(field) => (
            <field.Text
              label="Days without opening the app"
              hint={`From ${MIN_INACTIVITY_DAYS} to ${MAX_INACTIVITY_DAYS}. After that they’re asked to confirm, and you have ${CANCELLATION_DAYS} more days to cancel.`}
              inputMode="numeric"
            />
          )}
        </form.AppField>
        <form.AppField name="letter">
          {(field) => (
            <field.Text
              label="Letter"
              hint="Only you can see this until the plan is released."
              placeholder="What to do first, who to call, and anything you’d like to say."
              multiline
              style={{ minHeight: 200 }}
            />
          )}
        </form.AppField>
      </form.Screen>
    </form.AppForm>
  );
}
