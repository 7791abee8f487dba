import { adoptRecords, listAdoptableRecords, type Session } from '@vault/core';
import { listExposedLogins } from '@vault/core/family';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useCallback, useEffect } from 'react';
import { useAction, useLoadedValue } from '../../shared/async-state';
import { LoadingState } from '../../shared/loading-state';
import type { ScreenParams } from '../../shared/navigation';
import { useObservedValue } from '../../shared/observable';
import { usePerson } from '../../shared/people';
import { useScreenshotBlock } from '../../shared/platform';
import { useRecordQuery } from '../../shared/records/hooks';
import { RecordRow } from '../../shared/records/record-row';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, ErrorBanner, ExpandableRows, formatCount, Section, Text } from '../../ui';

interface SectionProps {
  id: string;
  name: string;
}

function ExposedLogins({ id, name }: SectionProps) {
  const session = useSession();
  const loadedLogins = useLoadedValue(useCallback(() => listExposedLogins(session, id), [session, id]));
  const { value: logins, reload } = loadedLogins;
  useEffect(() => session.records.subscribe(reload), [session, reload]);
  useScreenshotBlock();
  if (!logins) return <LoadingState loaded={loadedLogins} />;
  if (logins.length === 0)
    return <Banner icon={CircleCheck} message={`None of your logins has a password that ${name} could see.`} />;
  return <ExpandableRows title="Logins to change" items={logins} renderRow={(login) => <RecordRow record={login} />} />;
}

function AdoptableRecords({ id, name }: SectionProps) {
  const session = useSession();
  const records = useRecordQuery(useCallback((current: Session) => listAdoptableRecords(current, id), [id]));
  const adopt = useAction(() => adoptRecords(session, records));
  if (records.length === 0) return null;
  return (
    <Section title="Shared with everyone">
      <Text color="textMuted">
        The family still has {formatCount(records.length, 'item')} of {name}’s. Take them over to decide who sees them,
        or to delete them for good.
      </Text>
      <ErrorBanner message={adopt.error} />
      <Button label="Make them mine" isBusy={adopt.isBusy} onPress={adopt.run} />
    </Section>
  );
}

/** What the remaining members do after someone has left or was removed. */
export function DepartureScreen({ params }: { params: ScreenParams['departure'] | undefined }) {
  const session = useSession();
  const { id, name } = usePerson(params?.id ?? '');
  const areLoginsUnlocked = useObservedValue(session.keys, ({ logins }) => logins !== undefined);
  const unlock = useAction(() => session.logins.unlock());
  return (
    <Screen title={`${name} has left`}>
      <Text>
        {name} sees nothing new, but may remember passwords. Change each one on its website and then here, and it leaves
        the list.
      </Text>
      <ErrorBanner message={unlock.error} />
      {areLoginsUnlocked ? (
        <ExposedLogins id={id} name={name} />
      ) : (
        <Button
          label="Show logins to change"
          icon={KeyRound}
          variant="primary"
          isBusy={unlock.isBusy}
          onPress={unlock.run}
        />
      )}
      <AdoptableRecords id={id} name={name} />
    </Screen>
  );
}
