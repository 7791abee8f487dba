import {
  createBytesSource,
  createRecord,
  documentKind,
  EVERYONE_SHARING,
  importFile,
  noteKind,
  PRIVATE_SHARING,
  updateRecord,
} from '@vault/core';

export function shareWith(access, ...devices) {
  return { ...PRIVATE_SHARING, members: Object.fromEntries(devices.map((device) => [device.memberId, access])) };
}

export function createNote(device, text, sharing = EVERYONE_SHARING) {
  return createRecord(device.session, noteKind, { title: 'Shopping', text }, { sharing });
}

/** The device's current view of `record`. */
export function getRecord(device, record) {
  return device.session.records.get(record.id);
}

export function editNote(device, note, text) {
  return updateRecord(device.session, getRecord(device, note), { text });
}

/** The winning text, then the conflict copies. */
export function listNoteTexts(device, note) {
  const { data, conflicts = [] } = getRecord(device, note);
  return [data.text, ...conflicts.map((conflict) => conflict.data.text)];
}

export async function createDocument(device, bytes, sharing = EVERYONE_SHARING) {
  const file = await importFile(device.session, createBytesSource('deed.pdf', 'application/pdf', bytes));
  return createRecord(
    device.session,
    documentKind,
    { title: 'House deed', pages: [{ fileId: file.id }] },
    { files: [file], sharing },
  );
}
