import { INVITE_LINK_PATH, lookUpInvite, type PendingRecoveryCode, personNameSchema, startJoining } from '@vault/core';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useCallback, useState } from 'react';
import * as z from 'zod';
import { useLoadedValue } from '../../shared/async-state';
import { useAppForm, validateWith } from '../../shared/form';
import { useLinkCode, usePlatform } from '../../shared/platform';
import { RecoveryCodeSteps } from '../../shared/recovery-code-steps';
import { useClient } from '../../shared/session';
import { ErrorBanner, ListRow, RowGroup } from '../../ui';
import { PasskeyExplanation } from './passkey-explanation';

const formSchema = z.object({
  memberName: personNameSchema,
  inviteCode: z.string().trim().min(1, 'Enter the code from your invite'),
});

/** Names the family as soon as the code is complete. */
function InvitePreview({ code }: { code: string }) {
  const platform = usePlatform();
  const loadInvite = useCallback(() => lookUpInvite(platform, code), [platform, code]);
  const { value: invite, error } = useLoadedValue(loadInvite, { 'code-malformed': '' });
  if (!invite) return <ErrorBanner message={error} />;
  return (
    <RowGroup>
      <ListRow icon={MailOpen} title={invite.familyName} subtitle={`${invite.inviterName} invited you`} />
    </RowGroup>
  );
}

function JoinForm({
  initialCode,
  onStarted,
}: {
  initialCode: string;
  onStarted: (pending: PendingRecoveryCode) => void;
}) {
  const client = useClient();
  const form = useAppForm({
    defaultValues: { inviteCode: initialCode, memberName: '' },
    ...validateWith(formSchema),
    onSubmit: async ({ value }) => onStarted(await startJoining(client, value)),
  });
  return (
    <form.AppForm>
      <form.Screen title="Join with an invite" submitLabel="Create passkey" asksBeforeDiscard={false}>
        <form.AppField name="inviteCode">
          {(field) => (
            <>
              <field.Text
                label="Invite code"
                hint="Type the code or paste the link. You can also scan the QR code with your camera app."
                isMonospace
                autoCapitalize="characters"
                autoCorrect={false}
                autoFocus={!initialCode}
              />
              <InvitePreview code={field.state.value} />
            </>
          )}
        </form.AppField>
        <form.AppField name="memberName">
          {(field) => (
            <field.Text
              label="Your name"
              hint="What your family calls you"
              autoCapitalize="words"
              autoFocus={Boolean(initialCode)}
            />
          )}
        </form.AppField>
        <PasskeyExplanation />
      </form.Screen>
    </form.AppForm>
  );
}

export function JoinScreen() {
  const linkCode = useLinkCode(INVITE_LINK_PATH) ?? '';
  const [pending, setPending] = useState<PendingRecoveryCode>();
  return pending ? (
    <RecoveryCodeSteps pending={pending} />
  ) : (
    <JoinForm key={linkCode} initialCode={linkCode} onStarted={setPending} />
  );
}
