import type { ApprovalStatus, DeviceLinkRequest } from '@vault/core/devices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useAction } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { PairingDigits } from '../../shared/pairing-digits';
import { usePolledValue } from '../../shared/refreshed-value';
import { Screen } from '../../shared/screen';
import { Banner, Button, EmptyState, ErrorBanner, Text } from '../../ui';

const POLL_INTERVAL_MS = 2_000;

const FAILURE_TITLES: Partial<Record<ApprovalStatus, string>> = {
  denied: 'The request was denied',
  cancelled: 'The request was cancelled',
  expired: 'The request has expired',
};

function PasskeyNotice({ request }: { request: DeviceLinkRequest }) {
  const { replaceScreen } = useNavigation();
  if (!request.needsExistingPasskey) return null;
  return (
    <Banner
      icon={KeyRound}
      message={`${request.issuerName} can let this phone in, but only ${request.memberName}’s passkey opens the vault. If that passkey is gone, use your recovery code.`}
      action={{ label: 'Recovery', onPress: () => replaceScreen('recovery') }}
    />
  );
}

function ApprovedStep({ request }: { request: DeviceLinkRequest }) {
  const finish = useAction(request.finishLink);
  const label = request.needsExistingPasskey ? 'Use my passkey' : 'Create passkey';
  return (
    <Screen
      title="Add this phone"
      footer={<Button label={label} icon={KeyRound} variant="primary" isBusy={finish.isBusy} onPress={finish.run} />}
    >
      <EmptyState
        icon={CircleCheck}
        title="Approved"
        message={`One last step, and this phone opens ${request.memberName}’s vault.`}
      />
      <PasskeyNotice request={request} />
      <ErrorBanner message={finish.error} />
    </Screen>
  );
}

/** What a new device shows from its request until it is signed in. */
export function LinkProgress({ request, onRestart }: { request: DeviceLinkRequest; onRestart: () => void }) {
  const { value: status = 'pending', error } = usePolledValue(request.fetchStatus, POLL_INTERVAL_MS);
  const failureTitle = FAILURE_TITLES[status];
  if (failureTitle) {
    return (
      <Screen title="Add this phone" footer={<Button label="Enter a new code" variant="primary" onPress={onRestart} />}>
        <EmptyState icon={CircleX} title={failureTitle} message="To try again, get a new code from the other device." />
      </Screen>
    );
  }
  if (status !== 'pending') return <ApprovedStep request={request} />;
  return (
    <Screen title="Add this phone">
      <Text>Check that {request.issuerName}’s device shows the same six digits, then approve there.</Text>
      <PairingDigits digits={request.digits} caption={request.deviceName} />
      <Text variant="caption" align="center">
        Waiting for approval. The request lasts 10 minutes.
      </Text>
      <PasskeyNotice request={request} />
      <ErrorBanner message={error} />
    </Screen>
  );
}
