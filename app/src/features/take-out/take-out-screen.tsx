import { generateArchivePassphrase } from '@vault/core/take-out';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useAction } from '../../shared/async-state';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { Button, Card, Column, ErrorBanner, IconDisc, Row, Text } from '../../ui';
import { SaveStep } from './save-step';

const ARCHIVE_PROPERTIES = [
  {
    icon: FolderOpen,
    title: 'Opens without this app',
    text: 'Your original files, and a page that shows everything in any browser.',
  },
  {
    icon: Truck,
    title: 'Moves with you',
    text: 'Bring it into a new vault, or into another calendar, password manager or spreadsheet.',
  },
  { icon: KeyRound, title: 'Locked with a passphrase', text: 'So it’s safe to keep on a memory stick or online.' },
];

export function TakeOutScreen() {
  const { crypto } = usePlatform();
  const [passphrase, setPassphrase] = useState<string>();
  const start = useAction(() => generateArchivePassphrase(crypto).then(setPassphrase));
  if (passphrase) return <SaveStep passphrase={passphrase} />;

  const footer = (
    <>
      <ErrorBanner message={start.error} />
      <Button label="Continue" variant="primary" isBusy={start.isBusy} onPress={start.run} />
    </>
  );
  return (
    <Screen title="Take everything out" footer={footer}>
      <Text>Save one archive of all that you can open, shared items included. Nothing is removed from the vault.</Text>
      <Card gap="lg">
        {ARCHIVE_PROPERTIES.map(({ icon, title, text }) => (
          <Row key={title} align="flex-start">
            <IconDisc icon={icon} />
            <Column gap="none" grow>
              <Text variant="strong">{title}</Text>
              <Text variant="caption">{text}</Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Text variant="caption">
        It leaves out the trash, earlier versions and other people’s private items. Each family member can take out
        their own.
      </Text>
    </Screen>
  );
}
