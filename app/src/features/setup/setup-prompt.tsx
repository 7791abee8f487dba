import { isSetupOffered, setSetupDismissed } from '@vault/core/setup';
import Sprout from 'lucide-react-native/icons/sprout';
import X from 'lucide-react-native/icons/x';
import { useShowError } from '../../shared/async-state';
import { useNavigation } from '../../shared/navigation';
import { useSessionWithPeople } from '../../shared/people';
import { useRecordIndex } from '../../shared/records/hooks';
import { useSession } from '../../shared/session';
import { Column, IconButton, ListRow, Row, RowGroup, useShowToast } from '../../ui';
import { useSetupProgress } from './steps';

function SetupRow() {
  const session = useSession();
  const { openScreen } = useNavigation();
  const showToast = useShowToast();
  const showError = useShowError();
  const { summary } = useSetupProgress();

  async function dismissSetup(): Promise<void> {
    await setSetupDismissed(session, true);
    const undo = () => void setSetupDismissed(session, false).catch(showError);
    showToast({ message: 'First steps hidden', action: { label: 'Undo', onPress: undo } });
  }

  return (
    <RowGroup>
      <Row gap="none">
        <Column grow>
          <ListRow
            icon={Sprout}
            title="First steps"
            subtitle={summary}
            trailing={null}
            onPress={() => openScreen('setup')}
          />
        </Column>
        <IconButton label="Hide first steps" icon={X} onPress={() => void dismissSetup().catch(showError)} />
      </Row>
    </RowGroup>
  );
}

export function SetupPrompt() {
  const session = useSessionWithPeople();
  return useRecordIndex(() => isSetupOffered(session)) ? <SetupRow /> : null;
}
