import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import { Button, Card, Column, QrCode, Row, Text } from '../ui';
import { useShowError } from './async-state';
import { useCopy } from './clipboard';
import { usePlatform } from './platform';

/** An invite or a phone link, as a QR code, a code to type and a link. */
export function OneTimeCodeCard({
  label,
  formattedCode,
  link,
}: {
  label: string;
  formattedCode: string;
  link: string;
}) {
  const { shareText } = usePlatform().exporter;
  const copy = useCopy();
  const showError = useShowError();
  return (
    <Card align="center" gap="lg">
      <QrCode label="QR code to scan with the camera" value={link} />
      <Column role="group" aria-label={label}>
        <Text variant="code" align="center" selectable>
          {formattedCode}
        </Text>
      </Column>
      <Row justify="center" wrap>
        <Button label="Copy link" icon={Link} isCompact onPress={() => copy(link)} />
        {shareText && (
          <Button label="Send link" icon={Share} isCompact onPress={() => void shareText(link).catch(showError)} />
        )}
      </Row>
    </Card>
  );
}
