import { deleteRecord, encodeUtf8, listHousehold, personKind, PRIVATE_SHARING, restoreRecord } from '@vault/core';
import { resolveImport, saveImport } from '@vault/core/imports';
import {
  describeLoop,
  exportGedcom,
  findAncestorLoop,
  getFamilyGraph,
  getRelatives,
  listRelativeIds,
  mergePeople,
  planGedcomImport,
  readGedcom,
  saveTreePerson,
  toPartnerInput,
  toPersonInput,
} from '@vault/core/tree';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';

const harness = setUpHarness();

function findPerson({ session }, name) {
  return session.records.list(personKind).find(({ data }) => data.name === name);
}

function linkByBirth(...people) {
  return people.map(({ id }) => ({ personId: id, type: 'birth' }));
}

function addPerson({ session }, name, relatives = {}, sharing?) {
  return saveTreePerson(session, { input: toPersonInput({ name }, relatives), sharing });
}

function editPerson(device, name, changes) {
  const record = findPerson(device, name);
  const relatives = getRelatives(getFamilyGraph(device.session), record.id);
  const input = { ...toPersonInput(record.data, relatives), ...changes };
  return saveTreePerson(device.session, { original: { record, relatives }, input });
}

function listRelativeNames(device, name, relation) {
  const graph = getFamilyGraph(device.session);
  return listRelativeIds(graph, findPerson(device, name).id, relation).map((id) => graph.get(id).data.name);
}

function findLoopText({ session }) {
  const graph = getFamilyGraph(session);
  const loop = findAncestorLoop(graph);
  return loop && describeLoop(graph, loop);
}

async function importGedcom({ session }, text) {
  const resolved = await resolveImport(session, planGedcomImport(readGedcom(encodeUtf8(text))));
  await saveImport(session, resolved);
  return resolved;
}

/** A GEDCOM file in which each of `names` is the child of the next. */
function createLineageFile(...names) {
  const people = [...new Set(names)].map((name) => `0 @${name}@ INDI\n1 NAME ${name}`);
  const families = names.slice(1).map((name, index) => `0 @F${index}@ FAM\n1 WIFE @${name}@\n1 CHIL @${names[index]}@`);
  return ['0 HEAD', ...people, ...families, '0 TRLR'].join('\n');
}

test('a new parent is linked to their child on every device', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  await addPerson(ada, 'Ruth', { children: linkByBirth(findPerson(ada, 'Ben')) });
  await syncAll(ada, ben);
  expect(listRelativeNames(ben, 'Ben', 'parents')).toEqual(['Ruth']);
});

test('a marriage can be changed from the side that does not store it', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const sam = await addPerson(ada, 'Sam', { partners: [{ personId: ada.memberId, status: 'married' }] });
  await editPerson(ada, 'Ada', {
    partners: [toPartnerInput({ personId: sam.id, status: 'divorced', startDate: '2001' })],
  });
  expect(getRelatives(getFamilyGraph(ada.session), sam.id).partners).toMatchObject([{ status: 'divorced' }]);
});

test('an edit keeps a link to a person whom the editor cannot see', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  await addPerson(ada, 'Ruth', { children: linkByBirth(findPerson(ada, 'Ada')) }, PRIVATE_SHARING);
  await syncAll(ada, ben);
  await editPerson(ben, 'Ada', { birthPlace: 'Leeds' });
  await syncAll(ben, ada);
  expect(listRelativeNames(ada, 'Ada', 'parents')).toEqual(['Ruth']);
});

test('a person who is restored from the trash gets their links back', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const ruth = await addPerson(ada, 'Ruth', { children: linkByBirth(findPerson(ada, 'Ada')) });
  await restoreRecord(ada.session, await deleteRecord(ada.session, ruth));
  expect(listRelativeNames(ada, 'Ruth', 'children')).toEqual(['Ada']);
});

test('the form refuses a link that would make someone their own ancestor', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importGedcom(ada, createLineageFile('Cleo', 'Dora', 'Edith'));
  await expect(editPerson(ada, 'Edith', { parents: linkByBirth(findPerson(ada, 'Cleo')) })).rejects.toThrow(
    'Edith, child of Cleo, child of Dora, child of Edith',
  );
});

test('cousins may marry and have a child', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  const addChild = (name, ...parents) => addPerson(ada, name, { parents: linkByBirth(...parents) });
  const grandmother = await addPerson(ada, 'Ruth');
  const emma = await addChild('Emma', await addChild('Josiah', grandmother));
  const charles = await addChild('Charles', await addChild('Susannah', grandmother));
  await editPerson(ada, 'Charles', { partners: [toPartnerInput({ personId: emma.id, status: 'married' })] });
  await addChild('Annie', emma, charles);
  expect(findLoopText(ada)).toBeUndefined();
});

async function createLoopByImport() {
  const [ada] = await harness.createFamily(['Ada']);
  await importGedcom(ada, createLineageFile('Cleo', 'Dora', 'Cleo'));
  return ada;
}

async function createLoopOffline() {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const [cleo, dora] = [await addPerson(ada, 'Cleo'), await addPerson(ada, 'Dora')];
  await syncAll(ada, ben);
  await editPerson(ada, 'Cleo', { parents: linkByBirth(dora) });
  await editPerson(ben, 'Dora', { parents: linkByBirth(cleo) });
  await syncAll(ada, ben);
  return ada;
}

describe.each([
  ['an import', createLoopByImport],
  ['two offline edits', createLoopOffline],
])('a loop made by %s', (_cause, createLoop) => {
  test('is named', async () => {
    expect(findLoopText(await createLoop())).toBe('Cleo is their own ancestor: Cleo, child of Dora, child of Cleo.');
  });

  test('does not stop a relative from being added', async () => {
    const ada = await createLoop();
    await addPerson(ada, 'Edith', { children: linkByBirth(findPerson(ada, 'Cleo')) });
    expect(listRelativeNames(ada, 'Cleo', 'parents')).toEqual(['Dora', 'Edith']);
  });

  test('ends when one link is removed', async () => {
    const ada = await createLoop();
    await editPerson(ada, 'Cleo', { children: [] });
    expect(findLoopText(ada)).toBeUndefined();
  });
});

test('imported relatives are not in the household', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importGedcom(ada, createLineageFile('Cleo', 'Dora'));
  expect(listHousehold(ada.session).map(({ name }) => name)).toEqual(['Ada']);
});

test('importing a longer version of a file links the new ancestor to the saved person', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importGedcom(ada, createLineageFile('Cleo', 'Dora'));
  await importGedcom(ada, createLineageFile('Cleo', 'Dora', 'Edith'));
  expect(listRelativeNames(ada, 'Dora', 'parents')).toEqual(['Edith']);
});

test('importing the family’s own export adds nobody', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importGedcom(ada, createLineageFile('Cleo', 'Dora'));
  const resolved = await importGedcom(ada, exportGedcom(ada.session.records.list(personKind)));
  expect(resolved.newRecords).toEqual([]);
});

test('merging an imported person into a member gives the member their relatives', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await importGedcom(ada, createLineageFile('Zara', 'Adaeze', 'Ruth'));
  await mergePeople(ada.session, findPerson(ada, 'Adaeze'), findPerson(ada, 'Ada'));
  expect([listRelativeNames(ada, 'Zara', 'parents'), listRelativeNames(ada, 'Ruth', 'children')]).toEqual([
    ['Ada'],
    ['Ada'],
  ]);
});
