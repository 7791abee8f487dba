import { createRecord, encodeUtf8 } from '@vault/core';
import {
  canChooseCardLines,
  emergencyContactKind,
  listCardLines,
  medicalKind,
  planContactImport,
  readVCardContacts,
} from '@vault/core/emergency';
import { resolveImport } from '@vault/core/imports';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { getRecord } from '../support/records';

const harness = setUpHarness();

function createContact({ session }, name, number) {
  return createRecord(session, emergencyContactKind, { name, phones: [{ label: '', number }] });
}

test('another member reads medical information after an offline restart', async () => {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const medical = await createRecord(ada.session, medicalKind, { personId: ada.memberId, allergies: 'Penicillin' });
  await syncAll(ada, ben);
  ben.setOnline(false);
  await ben.restart();
  expect(getRecord(ben, medical).data.allergies).toBe('Penicillin');
});

test('the card shows only the chosen fields and contacts', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await createContact(ada, 'School', '0113 496 0000');
  const neighbor = await createContact(ada, 'Priya', '07700 900123');
  const { data } = await createRecord(ada.session, medicalKind, {
    personId: ada.memberId,
    allergies: 'Penicillin',
    conditions: 'Asthma',
    cardFields: ['allergies'],
    cardContactIds: [neighbor.id],
  });
  expect(listCardLines(ada.session, data).map(({ value }) => value)).toEqual(['Penicillin', '07700 900123']);
});

test('only the record’s owner and its subject choose what the card shows', async () => {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const medical = await createRecord(ada.session, medicalKind, { personId: ben.memberId });
  expect([ada, ben, cleo].map(({ session }) => canChooseCardLines(session, medical))).toEqual([true, true, false]);
});

test('an imported contact whose number is only spaced differently is a duplicate', async () => {
  const [ada] = await harness.createFamily(['Ada']);
  await createContact(ada, 'Priya', '07700 900123');
  const contacts = readVCardContacts(encodeUtf8('BEGIN:VCARD\nFN:Priya\nTEL:07700-900-123\nEND:VCARD'));
  expect((await resolveImport(ada.session, planContactImport(contacts))).duplicateCount).toBe(1);
});
