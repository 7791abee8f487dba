import type { Session } from '@vault/core';
import { listLoginFolders, listLogins, LOGIN_CATEGORIES, type LoginFilter, loginKind } from '@vault/core/logins';
import Dices from 'lucide-react-native/icons/dices';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileUp from 'lucide-react-native/icons/file-up';
import Folder from 'lucide-react-native/icons/folder';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';
import { useOpenNewRecordForm } from '../../shared/drafts';
import { useNavigation } from '../../shared/navigation';
import { useRecordQuery, useRecords } from '../../shared/records/hooks';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import {
  ActionSheet,
  Button,
  ChipGroup,
  Column,
  EmptyState,
  IconButton,
  type Option,
  Row,
  SearchField,
  type SheetAction,
  SPACING,
} from '../../ui';
import { List } from '../../ui/list';
import { CATEGORY_VIEWS } from './categories';
import { LoginRow } from './login-row';

type SheetName = 'add' | 'tools' | 'folders';

function listFilterOptions(folder: string | undefined): Option<LoginFilter>[] {
  return [
    { value: 'all', label: 'All' },
    ...(folder ? [{ value: `folder:${folder}` as const, label: folder }] : []),
    { value: 'favorites', label: 'Favourites' },
    ...LOGIN_CATEGORIES.map((category) => ({
      value: `category:${category}` as const,
      label: CATEGORY_VIEWS[category].pluralLabel,
    })),
  ];
}

function LoginsEmptyState({ query, filter }: { query: string; filter: LoginFilter }) {
  const { openScreen } = useNavigation();
  if (useRecords(loginKind).length === 0) {
    return (
      <EmptyState
        icon={KeyRound}
        title="No logins yet"
        message="Add one, or bring them all over from your password manager, browser or spreadsheet."
      >
        <Button label="Import logins" icon={FileUp} onPress={() => openScreen('import-logins')} />
      </EmptyState>
    );
  }
  if (query) {
    const message = filter === 'all' ? 'Try another word.' : 'Try another word, or choose All.';
    return <EmptyState icon={Search} title="Nothing found" message={message} />;
  }
  return filter === 'favorites' ? (
    <EmptyState icon={Star} title="No favourites yet" message="Open a login and switch on Favourite." />
  ) : (
    <EmptyState icon={KeyRound} title="Nothing here yet" message="Choose Add login to make the first one." />
  );
}

export function LoginsScreen() {
  const session = useSession();
  const { openScreen } = useNavigation();
  const openNewRecordForm = useOpenNewRecordForm();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<LoginFilter>('all');
  const [chosenFolder, setChosenFolder] = useState<string>();
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const folders = useRecordQuery(listLoginFolders);
  const logins = useRecordQuery(
    useCallback((current: Session) => listLogins(current, { query, filter }), [query, filter]),
  );

  const getSheetProps = (name: SheetName) => ({ isOpen: openSheet === name, onClose: () => setOpenSheet(undefined) });
  const addActions = LOGIN_CATEGORIES.map((category) => ({
    title: CATEGORY_VIEWS[category].label,
    icon: CATEGORY_VIEWS[category].icon,
    onPress: () => openNewRecordForm(loginKind, { category }),
  }));
  const folderActions = folders.map((folder) => ({
    title: folder,
    icon: Folder,
    onPress() {
      setChosenFolder(folder);
      setFilter(`folder:${folder}`);
    },
  }));
  const toolActions: SheetAction[] = [
    { title: 'Password generator', icon: Dices, onPress: () => openScreen('password-generator') },
    { title: 'Password health', icon: HeartPulse, onPress: () => openScreen('password-health') },
    { title: 'Import logins', icon: FileUp, onPress: () => openScreen('import-logins') },
    { title: 'Trash', icon: Trash, onPress: () => openScreen('trash') },
  ];

  return (
    <Screen
      title="Logins"
      isScrollable={false}
      actions={
        <>
          <IconButton label="Lock logins" icon={LockKeyhole} onPress={() => session.logins.lock()} />
          <IconButton label="Tools" icon={Ellipsis} onPress={() => setOpenSheet('tools')} />
        </>
      }
      floatingAction={<Button label="Add login" icon={Plus} variant="primary" onPress={() => setOpenSheet('add')} />}
    >
      <Column gap="sm" grow>
        <Row gap="sm" style={{ paddingHorizontal: SPACING.lg }}>
          <Column grow>
            <SearchField label="Search logins" onSearch={setQuery} />
          </Column>
          {folders.length > 0 && (
            <IconButton label="Folders" icon={Folder} variant="secondary" onPress={() => setOpenSheet('folders')} />
          )}
        </Row>
        <ChipGroup
          label="Show"
          options={listFilterOptions(chosenFolder)}
          value={filter}
          onChange={setFilter}
          isScrollable
        />
        <List
          items={logins}
          getKey={({ id }) => id}
          renderItem={(record) => <LoginRow record={record} />}
          emptyState={<LoginsEmptyState query={query} filter={filter} />}
        />
      </Column>
      <ActionSheet title="Add to Logins" actions={addActions} {...getSheetProps('add')} />
      <ActionSheet title="Folders" actions={folderActions} {...getSheetProps('folders')} />
      <ActionSheet title="Tools" actions={toolActions} {...getSheetProps('tools')} />
    </Screen>
  );
}
