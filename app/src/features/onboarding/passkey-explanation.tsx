import KeyRound from 'lucide-react-native/icons/key-round';
import { Banner } from '../../ui';

export function PasskeyExplanation() {
  return (
    <Banner
      icon={KeyRound}
      message="There’s no password to remember. You’ll open the vault with a passkey: your face, fingerprint or device PIN."
    />
  );
}
