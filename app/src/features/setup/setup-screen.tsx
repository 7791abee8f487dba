import { SETUP_STEPS, type SetupStep } from '@vault/core/setup';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { Column, Icon, ListRow, ProgressBar, RowGroup, Section, Text } from '../../ui';
import { STEP_VIEWS, useSetupProgress } from './steps';

function StepRow({ step, isDone }: { step: SetupStep; isDone: boolean }) {
  const navigation = useNavigation();
  const view = STEP_VIEWS[step];
  return (
    <ListRow
      leading={<Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'primary' : 'borderStrong'} size={28} />}
      title={view.title}
      subtitle={isDone ? 'Done' : view.subtitle}
      onPress={() => view.openStep(navigation)}
    />
  );
}

function ImportLinks() {
  const { openScreen, openTab } = useNavigation();
  return (
    <Section title="Moving in from other apps">
      <RowGroup>
        <ListRow
          icon={KeyRound}
          title="Passwords"
          subtitle="Unlock Logins to import them"
          onPress={() => openTab('logins')}
        />
        <ListRow
          icon={CalendarDays}
          title="A calendar"
          subtitle="From Google, Apple or Outlook"
          onPress={() => openScreen('import-calendar')}
        />
        <ListRow
          icon={Wallet}
          title="Shared expenses"
          subtitle="From Splitwise"
          onPress={() => openScreen('import-expenses')}
        />
      </RowGroup>
    </Section>
  );
}

export function SetupScreen() {
  const { remainingSteps, fraction, summary } = useSetupProgress();
  return (
    <Screen title="First steps">
      <Column gap="xs">
        <Text variant="label">{summary}</Text>
        <ProgressBar label="First steps" fraction={fraction} />
      </Column>
      <RowGroup>
        {SETUP_STEPS.map((step) => (
          <StepRow key={step} step={step} isDone={!remainingSteps.includes(step)} />
        ))}
      </RowGroup>
      <ImportLinks />
    </Screen>
  );
}
