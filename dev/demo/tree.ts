import { createRecord, type ParentLink, personKind, type StoredFile, updateRecord } from '@vault/core';
import type { PersonData } from '@vault/core/tree';
import type { DemoFamily } from './family';
import { addPortraitFile } from './photos';

function linkParents(type: ParentLink['type'], ...personIds: string[]): ParentLink[] {
  return personIds.map((personId) => ({ personId, type }));
}

export async function addDemoTree({ ada, ben, zara, grandmaId, syncAll }: DemoFamily): Promise<void> {
  async function addRelative(name: string, details: Partial<PersonData>): Promise<string> {
    const data = { ...details, name, isInHousehold: false, isDeceased: details.deathDate !== undefined };
    return (await createRecord(ada, personKind, data)).id;
  }

  async function updatePerson(id: string, details: Partial<PersonData>, photo?: StoredFile): Promise<void> {
    const record = ada.records.getOfKind(personKind, id);
    if (!record) throw new Error(`Person ${id} is not on the founder's device`);
    await updateRecord(ada, record, { ...details, photoFileId: photo?.id }, photo ? [photo] : []);
  }

  await syncAll();
  const graceId = await addRelative('Grace Eze', {
    sex: 'female',
    birthDate: '1921',
    birthQualifier: 'about',
    deathDate: '2004',
  });
  const emekaId = await addRelative('Emeka Okafor', {
    sex: 'male',
    birthDate: '1944-05',
    birthPlace: 'Enugu',
    deathDate: '2019-11-03',
    partners: [{ personId: grandmaId, status: 'married', startDate: '1972-08-19' }],
  });
  const peterId = await addRelative('Peter Lane', { sex: 'male', birthDate: '1950' });
  const frankId = await addRelative('Frank Moss', { sex: 'male', birthDate: '1949' });
  const maryId = await addRelative('Mary Moss', {
    sex: 'female',
    birthDate: '1953-02-11',
    partners: [
      { personId: peterId, status: 'divorced', startDate: '1976', endDate: '1988' },
      { personId: frankId, status: 'married', startDate: '1991-06' },
    ],
  });
  const tomId = await addRelative('Tom Reid', { sex: 'male', birthDate: '1979' });
  const chidiId = await addRelative('Chidi Okafor', {
    sex: 'male',
    birthDate: '1977-09-30',
    parents: linkParents('birth', emekaId, grandmaId),
    partners: [{ personId: tomId, status: 'married', startDate: '2015-07-04' }],
  });
  await addRelative('Milo Reid', { sex: 'male', birthDate: '2016', parents: linkParents('adoptive', chidiId, tomId) });

  await updatePerson(
    grandmaId,
    { parents: linkParents('birth', graceId) },
    await addPortraitFile(ada, 0xf4f1ea, 0x7a4b94),
  );
  await updatePerson(ada.memberId, {
    parents: linkParents('birth', emekaId, grandmaId),
    partners: [{ personId: ben.memberId, status: 'married', startDate: '2008' }],
  });
  await updatePerson(ben.memberId, {
    parents: [...linkParents('birth', peterId, maryId), ...linkParents('step', frankId)],
  });
  await updatePerson(zara.memberId, { parents: linkParents('birth', ada.memberId, ben.memberId) });
}
