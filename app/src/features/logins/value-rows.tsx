import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState } from 'react';
import { useCopy } from '../../shared/clipboard';
import { usePlatform } from '../../shared/platform';
import { DetailRow, IconButton, Row } from '../../ui';

export const CLIPBOARD_CLEAR_SECONDS = 30;

/** Its length is constant, so it says nothing about the value. */
const MASK = '••••••••••';

interface ValueProps {
  label: string;
  value: string;
}

/** A revealed value is masked again when the app leaves the foreground. */
export function useReveal() {
  const { watchForeground } = usePlatform();
  const [isRevealed, setIsRevealed] = useState(false);
  useEffect(() => watchForeground((isInForeground) => isInForeground || setIsRevealed(false)), [watchForeground]);
  return { isRevealed, toggleReveal: () => setIsRevealed(!isRevealed) };
}

export function RevealButton({ label, isRevealed, toggleReveal }: { label: string } & ReturnType<typeof useReveal>) {
  return (
    <IconButton
      label={`${isRevealed ? 'Hide' : 'Reveal'} ${label}`}
      icon={isRevealed ? EyeOff : Eye}
      onPress={toggleReveal}
    />
  );
}

export function CopyButton({ label, value }: ValueProps) {
  const copy = useCopy();
  return <IconButton label={`Copy ${label}`} icon={Copy} onPress={() => copy(value, CLIPBOARD_CLEAR_SECONDS)} />;
}

/** A value with Copy and, if it is hidden, Reveal. It renders nothing without a value. */
export function ValueRow({ label, value, isHidden = false }: ValueProps & { isHidden?: boolean }) {
  const reveal = useReveal();
  if (!value) return null;
  return (
    <DetailRow
      label={label}
      value={isHidden && !reveal.isRevealed ? MASK : value}
      isMonospace={isHidden}
      trailing={
        <Row gap="none">
          {isHidden && <RevealButton label={label} {...reveal} />}
          <CopyButton label={label} value={value} />
        </Row>
      }
    />
  );
}
