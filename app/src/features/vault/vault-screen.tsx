import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { Slot } from '../../shared/feature';
import { useNavigation } from '../../shared/navigation';
import { Screen } from '../../shared/screen';
import { Button, IconButton } from '../../ui';
import { AddSheet } from './add-sheet';
import { VaultList } from './vault-list';

export function VaultScreen() {
  const { openScreen } = useNavigation();
  const [filter, setFilter] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Screen
      title="Vault"
      isScrollable={false}
      actions={
        <>
          <Slot name="vaultAction" />
          <IconButton label="Trash" icon={Trash} onPress={() => openScreen('trash')} />
        </>
      }
      floatingAction={<Button label="Add" icon={Plus} variant="primary" onPress={() => setIsAdding(true)} />}
    >
      <VaultList filter={filter} onFilter={setFilter} onAdd={() => setIsAdding(true)} />
      <AddSheet isOpen={isAdding} filter={filter} onClose={() => setIsAdding(false)} />
    </Screen>
  );
}
