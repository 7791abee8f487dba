import {
  formatReport,
  readReportAddress,
  type Report,
  REPORT_REASONS,
  reportSchema,
  sendReport,
} from '@vault/core/notifications';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { useAppForm, validateWith } from '../../shared/form';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { ErrorBanner, EmptyState, Spinner, Text, useConfirm, useShowToast } from '../../ui';

const REASON_OPTIONS = REPORT_REASONS.map((reason) => ({ value: reason, label: reason }));
const EMPTY_REPORT: Report = { reason: REPORT_REASONS[0], description: '', replyAddress: '' };
const ERROR_MESSAGES = { unavailable: 'The report couldn’t be sent. Try again in a moment.' };

function ReportForm({ operatorAddress }: { operatorAddress: string }) {
  const session = useSession();
  const { goBack } = useNavigation();
  const showToast = useShowToast();
  const confirm = useConfirm();
  const form = useAppForm({
    defaultValues: EMPTY_REPORT,
    ...validateWith(reportSchema),
    async onSubmit({ value }) {
      const isConfirmed = await confirm({
        title: 'This is all that will be sent',
        message: formatReport(value),
        confirmLabel: 'Send report',
        cancelLabel: 'Keep editing',
      });
      if (!isConfirmed) return;
      await sendReport(session, value);
      showToast({ message: 'Report sent' });
      goBack?.();
    },
  });
  return (
    <form.AppForm>
      <form.Screen title="Report content" submitLabel="Review report" errorMessages={ERROR_MESSAGES}>
        <Text color="textMuted">
          Whoever runs your server can’t see inside your vault, so describe what you saw. If someone is in danger, call
          the emergency services.
        </Text>
        <form.AppField name="reason">
          {(field) => <field.Choice label="Reason" options={REASON_OPTIONS} />}
        </form.AppField>
        <form.AppField name="description">{(field) => <field.Text label="What happened" multiline />}</form.AppField>
        <form.AppField name="replyAddress">
          {(field) => (
            <field.Text label="Your email" hint="Only if you want a reply" inputMode="email" autoCapitalize="none" />
          )}
        </form.AppField>
        <Text variant="caption">
          Your report goes to {operatorAddress} as an ordinary email. Your name and your items are not attached.
        </Text>
      </form.Screen>
    </form.AppForm>
  );
}

export function ReportScreen() {
  const session = useSession();
  const { value, error, reload } = useLoadedValue(useCallback(() => readReportAddress(session), [session]));
  if (value?.address) return <ReportForm operatorAddress={value.address} />;
  return (
    <Screen title="Report content">
      <ErrorBanner message={error} onRetry={reload} />
      {!value && !error && <Spinner />}
      {value && (
        <EmptyState
          icon={Flag}
          title="Your server takes no reports"
          message="No address for reports is set up. Contact whoever runs your server directly."
        />
      )}
    </Screen>
  );
}
