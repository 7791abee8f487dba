import { createTimeSlicer, type VaultRecord } from '@vault/core';
import {
  checkPasswordHealth,
  type Login,
  loginKind,
  type PasswordHealth,
  type PasswordStrength,
} from '@vault/core/logins';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback, useState } from 'react';
import { useLoadedValue } from '../../shared/async-state';
import { usePlatform } from '../../shared/platform';
import { useRecords } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { Screen } from '../../shared/screen';
import { Badge, ErrorBanner, Card, Column, EmptyState, formatCount, ProgressBar, Row, SPACING, Text } from '../../ui';
import { List } from '../../ui/list';

type HealthItem = { key: string } & ({ heading: string; advice: string } | { record: VaultRecord<Login> });

function listSection(key: string, heading: string, advice: string, records: VaultRecord<Login>[]): HealthItem[] {
  if (records.length === 0) return [];
  return [{ key, heading, advice }, ...records.map((record) => ({ key: `${key}-${record.id}`, record }))];
}

function listHealthItems({ weakLogins, reusedGroups }: PasswordHealth): HealthItem[] {
  return [
    ...listSection('weak', 'Weak', 'Easy to guess. Change each on its website, then here.', weakLogins),
    ...reusedGroups.flatMap((group, index) =>
      listSection(
        `reused-${index}`,
        `Reused ${formatCount(group.length, 'time')}`,
        'If one of these leaks, it opens the others too.',
        group,
      ),
    ),
  ];
}

function HealthRow({ item }: { item: HealthItem }) {
  if ('record' in item) return <RecordRow record={item.record} />;
  return (
    <Column gap="none" style={{ paddingHorizontal: SPACING.md, paddingTop: SPACING.lg }}>
      <Text variant="heading">{item.heading}</Text>
      <Text variant="caption">{item.advice}</Text>
    </Column>
  );
}

function HealthSummary({
  health: { checkedCount, healthyCount, weakLogins, reusedGroups },
}: {
  health: PasswordHealth;
}) {
  const reusedCount = reusedGroups.flat().length;
  return (
    <Card style={{ marginHorizontal: SPACING.sm }}>
      <Text variant="heading">
        {healthyCount.toLocaleString()} of {formatCount(checkedCount, 'password')} in good shape
      </Text>
      <ProgressBar label="Passwords in good shape" fraction={healthyCount / checkedCount} />
      <Row gap="sm" wrap>
        <Badge
          label={`${weakLogins.length.toLocaleString()} weak`}
          tone={weakLogins.length > 0 ? 'danger' : 'primary'}
        />
        <Badge label={`${reusedCount.toLocaleString()} reused`} tone={reusedCount > 0 ? 'warning' : 'primary'} />
      </Row>
      <Text variant="caption">Worked out on this device. Nothing is sent anywhere.</Text>
    </Card>
  );
}

function HealthReport({ health }: { health: PasswordHealth }) {
  if (health.checkedCount === 0)
    return <EmptyState icon={HeartPulse} title="No passwords to check" message="Add or import some logins first." />;
  return (
    <List
      items={listHealthItems(health)}
      getKey={({ key }) => key}
      getItemType={(item) => ('record' in item ? 'login' : 'heading')}
      renderItem={(item) => <HealthRow item={item} />}
      header={<HealthSummary health={health} />}
      emptyState={<EmptyState icon={ShieldCheck} title="Nothing to fix" message="No password is weak or reused." />}
    />
  );
}

export function HealthScreen() {
  const platform = usePlatform();
  const logins = useRecords(loginKind);
  const [strengthCache] = useState(() => new Map<string, PasswordStrength>());
  const [progress, setProgress] = useState(0);
  const loadHealth = useCallback(
    (signal: AbortSignal) =>
      checkPasswordHealth(logins, {
        strengthCache,
        signal,
        onProgress: setProgress,
        yieldIfDue: createTimeSlicer(platform),
      }),
    [platform, logins, strengthCache],
  );
  const { value: health, error, reload } = useLoadedValue(loadHealth);
  return (
    <Screen title="Password health" isScrollable={!health}>
      {health && <HealthReport health={health} />}
      <ErrorBanner message={error} onRetry={reload} />
      {!health && !error && (
        <Card>
          <Text variant="strong">Checking your passwords…</Text>
          <ProgressBar label="Checking passwords" fraction={progress} />
        </Card>
      )}
    </Screen>
  );
}
