import { encodeUtf8 } from '@vault/core';
import { describeLoop, exportGedcom, type FamilyGraph, findAncestorLoop, GEDCOM_MIME_TYPE } from '@vault/core/tree';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { useShowError } from '../../shared/async-state';
import { type ScreenParams, useNavigation } from '../../shared/navigation';
import { usePlatform } from '../../shared/platform';
import { Screen } from '../../shared/screen';
import { useSession } from '../../shared/session';
import { Banner, Button, ChipGroup, Column, formatCount, IconButton, Row, SPACING, Text } from '../../ui';
import { useFamilyGraph } from './family-graph';
import { PersonActions } from './person-actions';
import { PersonList } from './person-list';
import { TreeDrawing } from './tree-drawing';

const VIEW_OPTIONS = [
  { value: 'tree', label: 'Tree' },
  { value: 'list', label: 'List' },
];

function LoopBanner({ graph }: { graph: FamilyGraph }) {
  const { openScreen } = useNavigation();
  const loop = useMemo(() => findAncestorLoop(graph), [graph]);
  if (!loop) return null;
  return (
    <Banner
      tone="warning"
      message={`${describeLoop(graph, loop)} Remove the link that is wrong.`}
      action={{ label: 'Fix it', onPress: () => openScreen('tree-person', { id: loop[0] }) }}
    />
  );
}

function InteractiveTree({ graph, initialFocusId }: { graph: FamilyGraph; initialFocusId: string | undefined }) {
  const { memberId } = useSession();
  const [chosenFocusId, setChosenFocusId] = useState(initialFocusId);
  const [sheet, setSheet] = useState({ personId: '', isOpen: false });
  const openSheet = useCallback((personId: string) => setSheet({ personId, isOpen: true }), []);
  const [oldestId] = graph.keys();
  const focusId = [chosenFocusId, memberId, oldestId].find((id) => id !== undefined && graph.has(id));
  if (!focusId) return null;
  return (
    <>
      <TreeDrawing graph={graph} focusId={focusId} onPressPerson={openSheet} />
      <PersonActions
        {...sheet}
        graph={graph}
        onClose={() => setSheet({ ...sheet, isOpen: false })}
        onFocus={sheet.personId === focusId ? undefined : () => setChosenFocusId(sheet.personId)}
      />
    </>
  );
}

export function TreeScreen({ params }: { params: ScreenParams['tree'] }) {
  const { openScreen } = useNavigation();
  const { exporter } = usePlatform();
  const showError = useShowError();
  const graph = useFamilyGraph();
  const [view, setView] = useState('tree');

  function exportTree(): void {
    const chunks = [encodeUtf8(exportGedcom([...graph.values()]))];
    exporter.shareFile({ name: 'Family tree.ged', mimeType: GEDCOM_MIME_TYPE, chunks }).catch(showError);
  }

  const actions = (
    <>
      <IconButton label="Import a tree" icon={FileUp} onPress={() => openScreen('import-tree')} />
      <IconButton label="Export the tree" icon={Download} onPress={exportTree} />
    </>
  );
  const hint = view === 'tree' ? 'Tap someone to add a relative.' : 'Tap someone to open their page.';
  return (
    <Screen title="Family tree" isScrollable={false} isFullWidth actions={actions}>
      <Column gap="sm" style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm }}>
        <Row justify="space-between" wrap>
          <ChipGroup label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
          <Button
            label="Add person"
            icon={Plus}
            variant="primary"
            isCompact
            onPress={() => openScreen('tree-person')}
          />
        </Row>
        <Text variant="caption">{`${formatCount(graph.size, 'person', 'people')}. ${hint}`}</Text>
        <LoopBanner graph={graph} />
      </Column>
      {view === 'tree' ? (
        <InteractiveTree graph={graph} initialFocusId={params?.focusId} />
      ) : (
        <PersonList graph={graph} />
      )}
    </Screen>
  );
}
