import { personKind } from '@vault/core';
import {
  buildFamilyGraph,
  describeLifespan,
  describeLoop,
  findAncestorLoop,
  planGedcomImport,
  readGedcom,
} from '@vault/core/tree';
import { ImportPreview } from '../../shared/imports/import-preview';
import { ImportScreen } from '../../shared/imports/import-screen';
import { Banner, Text } from '../../ui';

function parseFile(bytes: Uint8Array) {
  const contents = readGedcom(bytes);
  const graph = buildFamilyGraph(contents.people);
  const loop = findAncestorLoop(graph);
  return Promise.resolve({ plan: planGedcomImport(contents), loopText: loop && describeLoop(graph, loop) });
}

const NEXT_STEP_TEXT =
  'Find the new people under List. If you are one of them, open that page and choose “Same person as” to join the two trees.';

export function ImportTreeScreen() {
  return (
    <ImportScreen
      title="Import a tree"
      parseFile={parseFile}
      renderPreview={({ plan, loopText }) => (
        <ImportPreview
          plan={plan}
          kind={personKind}
          noun={['person', 'people']}
          getSubtitle={describeLifespan}
          reportContent={<Banner message={NEXT_STEP_TEXT} />}
        >
          {loopText && <Banner tone="warning" message={`${loopText} You can fix this after importing.`} />}
        </ImportPreview>
      )}
    >
      <Text>
        Export your tree from Ancestry, MyHeritage, Gramps or another program as a GEDCOM (.ged) file. If it asks for a
        character set, choose UTF-8.
      </Text>
    </ImportScreen>
  );
}
