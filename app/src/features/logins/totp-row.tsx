import { generateTotpCode, parseTotp, type TotpCode, type TotpSettings } from '@vault/core/logins';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useShowError } from '../../shared/async-state';
import { usePlatform } from '../../shared/platform';
import { DetailRow, MIN_TARGET_SIZE, Row, Text, useTheme } from '../../ui';
import { CopyButton, ValueRow } from './value-rows';

const LABEL = 'One-time code';
const WARNING_SECONDS = 5;
const RING_CENTER = MIN_TARGET_SIZE / 2;
const RING = { cx: RING_CENTER, cy: RING_CENTER, r: 16, strokeWidth: 3, fill: 'none' };
const RING_CIRCUMFERENCE = 2 * Math.PI * RING.r;

function useTotpCode(settings: TotpSettings): TotpCode | undefined {
  const { clock } = usePlatform();
  const showError = useShowError();
  const [time, setTime] = useState(() => clock.getTime());
  const [code, setCode] = useState<TotpCode>();
  useEffect(() => clock.setTimer(() => setTime(clock.getTime()), 1000), [clock, time]);
  useEffect(() => void generateTotpCode(settings, time).then(setCode, showError), [settings, time, showError]);
  return code;
}

function CountdownRing({ remainingSeconds, period }: { remainingSeconds: number; period: number }) {
  const { colors } = useTheme();
  const color = remainingSeconds <= WARNING_SECONDS ? 'danger' : 'primary';
  return (
    <View role="timer" accessible aria-label={`${remainingSeconds} seconds left`} style={styles.ring}>
      <Svg width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING} stroke={colors.border} />
        <Circle
          {...RING}
          stroke={colors[color]}
          strokeLinecap="round"
          strokeDasharray={[(RING_CIRCUMFERENCE * remainingSeconds) / period, RING_CIRCUMFERENCE]}
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
        />
      </Svg>
      <Text variant="label" color={color} allowFontScaling={false}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

function CodeRow({ settings }: { settings: TotpSettings }) {
  const totpCode = useTotpCode(settings);
  if (!totpCode) return <DetailRow label={LABEL} value="…" isMonospace />;
  const { code, remainingSeconds } = totpCode;
  const middleIndex = Math.ceil(code.length / 2);
  return (
    <DetailRow
      label={LABEL}
      value={`${code.slice(0, middleIndex)} ${code.slice(middleIndex)}`}
      isMonospace
      trailing={
        <Row gap="none">
          <CountdownRing remainingSeconds={remainingSeconds} period={settings.period} />
          <CopyButton label={LABEL} value={code} />
        </Row>
      }
    />
  );
}

export function TotpRow({ totp }: { totp: string }) {
  const settings = useMemo(() => parseTotp(totp), [totp]);
  return settings ? <CodeRow settings={settings} /> : <ValueRow label={`${LABEL} setup key`} value={totp} isHidden />;
}

const styles = StyleSheet.create({
  ring: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
