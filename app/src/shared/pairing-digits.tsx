import { Card, Column, Text } from '../ui';

/** The six digits that the requesting device and the approving device both show. */
export function PairingDigits({ digits, caption }: { digits: string; caption: string }) {
  return (
    <Card align="center" gap="xs" padding="xl">
      <Column role="group" aria-label="Pairing code">
        <Text variant="code" align="center" style={{ fontSize: 40, lineHeight: 52 }}>
          {`${digits.slice(0, 3)} ${digits.slice(3)}`}
        </Text>
      </Column>
      <Text color="textMuted" align="center">
        {caption}
      </Text>
    </Card>
  );
}
