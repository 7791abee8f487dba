import { CenteredScreen, GateIllustration, Text } from '../ui';

export function DetailPlaceholder() {
  return (
    <CenteredScreen>
      <GateIllustration width={220} />
      <Text color="textMuted" align="center">
        Choose something from the list to see it here.
      </Text>
    </CenteredScreen>
  );
}
