import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vault/core';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import {
  Button,
  Card,
  Column,
  ErrorBanner,
  formatDateTime,
  RADIUS,
  Row,
  Spinner,
  SwitchRow,
  Text,
  useAreFontsSettled,
  useTheme,
} from '../../app/src/ui';
import { DEV_CLOCK_PATH, DEV_STATE_PATH, type DevState } from '../state';
import { loadDemoFamily } from './load-demo';
import { NotificationQueue } from './notification-queue';
import { useSwitch, writeSwitch } from './switches';

const POLL_INTERVAL_MS = 1_000;
const SHOWN_MESSAGE_COUNT = 6;
const CLOCK_STEPS = {
  '+6 min': 6 * MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+7 days': 7 * DAY_MS,
  '+30 days': 30 * DAY_MS,
};

async function fetchDevState(path: string, body?: object): Promise<DevState> {
  const response = await fetch(
    path,
    body && { method: 'POST', headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) },
  );
  const state = (await response.json()) as DevState;
  writeSwitch('clockOffsetMs', state.clockOffsetMs);
  return state;
}

function Phone({ name, state }: { name: string; state: DevState }) {
  const { colors } = useTheme();
  const [isWide, setIsWide] = useSwitch(`${name}.isWide`, false);
  const [isOffline, setIsOffline] = useSwitch(`${name}.isOffline`, false);
  return (
    <Column gap="xs">
      <Row role="group" aria-label={name}>
        <Column grow>
          <Text variant="strong">{name}</Text>
        </Column>
        <SwitchRow label="Wide" value={isWide} onChange={setIsWide} />
        <SwitchRow label="Offline" value={isOffline} onChange={setIsOffline} />
      </Row>
      <iframe
        name={name}
        title={name}
        src="/"
        width={isWide ? 1200 : 375}
        height={740}
        style={{ border: `6px solid ${colors.text}`, borderRadius: RADIUS.card }}
      />
      <NotificationQueue phoneName={name} messages={state.push.filter(({ to }) => to === name)} />
    </Column>
  );
}

function Outbox({ state }: { state: DevState }) {
  const channels = {
    Push: state.push.map(({ to, body }) => ({ to, text: body })),
    Email: state.mail,
    WhatsApp: state.whatsApp.map((message) => ({
      to: message.to,
      text: message.type === 'confirmation' ? message.code : message.text,
    })),
  };
  return (
    <Card style={{ width: 280 }}>
      <Text variant="heading">Outbox</Text>
      {Object.entries(channels).map(([channel, messages]) => (
        <Column key={channel} gap="xs">
          <Text variant="strong">
            {channel} ({messages.length})
          </Text>
          {messages
            .slice(-SHOWN_MESSAGE_COUNT)
            .reverse()
            .map(({ to, text }, index) => (
              <Text key={index} variant="caption">
                {to}: {text}
              </Text>
            ))}
        </Column>
      ))}
    </Card>
  );
}

export function DevPage() {
  const { colors } = useTheme();
  const [state, setState] = useState<DevState>();
  const [phoneCount, setPhoneCount] = useSwitch('phoneCount', 2);
  const [usesRealPasskeys, setUsesRealPasskeys] = useSwitch('usesRealPasskeys', false);
  const [demo, setDemo] = useState<{ isLoading?: boolean; error?: string }>({});
  useEffect(() => {
    // The server restarts whenever its source changes.
    const pollState = () => void fetchDevState(DEV_STATE_PATH).then(setState, () => undefined);
    pollState();
    const timer = setInterval(pollState, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  // An effect runs after the frames have been removed, so no phone is using its storage.
  useEffect(() => {
    if (demo.isLoading)
      loadDemoFamily().then(
        () => setDemo({}),
        (error: Error) => setDemo({ error: error.message }),
      );
  }, [demo]);

  if (!useAreFontsSettled() || !state) return <Spinner />;
  return (
    <ScrollView style={{ backgroundColor: colors.background }}>
      <Column padding="lg">
        <Row gap="sm" wrap>
          <Button
            label="Load demo family"
            variant="primary"
            isCompact
            isBusy={demo.isLoading}
            onPress={() => setDemo({ isLoading: true })}
          />
          <Button label="Add a phone" isCompact onPress={() => setPhoneCount(phoneCount + 1)} />
          <Text variant="label">{formatDateTime(Date.now() + state.clockOffsetMs)}</Text>
          {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
            <Button
              key={label}
              label={label}
              isCompact
              onPress={() => void fetchDevState(DEV_CLOCK_PATH, { durationMs }).then(setState)}
            />
          ))}
          <SwitchRow label="Real passkeys" value={usesRealPasskeys} onChange={setUsesRealPasskeys} />
        </Row>
        <ErrorBanner message={demo.error} />
        <Row key={String(usesRealPasskeys)} align="flex-start" gap="xl" wrap>
          {demo.isLoading ? (
            <Spinner />
          ) : (
            Array.from({ length: phoneCount }, (_, index) => (
              <Phone key={index} name={`Phone ${index + 1}`} state={state} />
            ))
          )}
          <Outbox state={state} />
        </Row>
      </Column>
    </ScrollView>
  );
}
