import { estimateStrength, type PasswordStrength } from '@vault/core/logins';
import { useEffect, useState } from 'react';
import { Column, ProgressBar, Row, Text, type Tone } from '../../ui';

const STRENGTH_VIEWS: Record<PasswordStrength, { label: string; tone: Tone; fraction: number }> = {
  weak: { label: 'Weak', tone: 'danger', fraction: 0.25 },
  fair: { label: 'Fair', tone: 'warning', fraction: 0.6 },
  strong: { label: 'Strong', tone: 'primary', fraction: 1 },
};

export function StrengthMeter({ password }: { password: string }) {
  const [strength, setStrength] = useState<PasswordStrength>();
  // The meter is advisory, so it stays hidden if the dictionary fails to load.
  useEffect(() => void estimateStrength(password).then(setStrength, () => setStrength(undefined)), [password]);
  if (!strength) return null;
  const { label, tone, fraction } = STRENGTH_VIEWS[strength];
  return (
    <Row padding="xs">
      <Column grow>
        <ProgressBar label="Strength" fraction={fraction} tone={tone} />
      </Column>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </Row>
  );
}
