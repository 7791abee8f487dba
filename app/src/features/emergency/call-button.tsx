import { toTelephoneUrl } from '@vault/core/emergency';
import Phone from 'lucide-react-native/icons/phone';
import { usePlatform } from '../../shared/platform';
import { IconButton, useShowToast } from '../../ui';

/** Renders nothing unless `number` can be dialed. */
export function CallButton({ name, number }: { name: string; number: string }) {
  const { links } = usePlatform();
  const showToast = useShowToast();
  const url = toTelephoneUrl(number);
  if (!url) return null;
  const showFailure = () => showToast({ message: `This device can’t make calls. Dial ${number} on a phone.` });
  return (
    <IconButton
      label={`Call ${name}`}
      icon={Phone}
      variant="primary"
      onPress={() => void links.openUrl(url).catch(showFailure)}
    />
  );
}
