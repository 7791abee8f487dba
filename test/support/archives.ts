import { createHash } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { createBytesSource, encodeUtf8, findKind, readFile } from '@vault/core';
import {
  createSnapshot,
  getDefaultChoices,
  listArchivedKinds,
  previewArchive,
  restoreArchive,
  writeArchive,
} from '@vault/core/take-out';
import { unzipSync } from 'fflate';
import { decryptAge, encryptAge } from '../../packages/core/src/take-out/age';
import { writeZip } from '../../packages/core/src/take-out/zip-writer';

export const TEST_PASSPHRASE = 'garden-gate-moss-oat-apple-tree-blue-folder-loft-key';

const ID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export function toArchiveInput(bytes, passphrase = TEST_PASSPHRASE) {
  return { source: createBytesSource('archive.zip.age', 'application/octet-stream', bytes), passphrase };
}

export async function exportArchive({ session }, { includesLogins = true, ...options } = {}) {
  const snapshot = await createSnapshot(session, { includesLogins });
  return buffer(writeArchive(session, snapshot, { passphrase: TEST_PASSPHRASE, ...options }).chunks);
}

/** Restores with the choices that the screen suggests, unless `options` overrides them. */
export async function importArchive({ session }, bytes, options = {}) {
  const input = toArchiveInput(bytes);
  const { header } = await previewArchive(input);
  return restoreArchive(session, input, { ...getDefaultChoices(session, header), ...options });
}

/** Returns the entries by path, read by a ZIP implementation other than ours. */
export async function unpackArchive(bytes) {
  const zip = await buffer(decryptAge(toArchiveInput(bytes).source, TEST_PASSPHRASE));
  return Object.fromEntries(Object.entries(unzipSync(zip)).map(([path, entry]) => [path, Buffer.from(entry)]));
}

export function encryptBytes(bytes) {
  async function* listChunks() {
    yield bytes;
  }
  return buffer(encryptAge(listChunks(), TEST_PASSPHRASE));
}

/** An archive whose records.jsonl has exactly `lines`. A line that is not a string is written as JSON. */
export function packArchive(lines, files = []) {
  const chunks = lines.map((line) => encodeUtf8(`${typeof line === 'string' ? line : JSON.stringify(line)}\n`));
  return buffer(
    encryptAge(writeZip([{ path: 'records.jsonl', chunks }, ...files], '2027-01-01T00:00:00'), TEST_PASSPHRASE),
  );
}

export function formatTestId(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function createHeaderLine(overrides = {}) {
  return {
    format: 'family-vault-archive',
    version: 1,
    exportedAt: 0,
    familyId: formatTestId(1),
    familyName: 'The Roes',
    exporterId: formatTestId(2),
    members: [],
    recordCount: 1,
    ...overrides,
  };
}

export function createRecordLine(overrides = {}) {
  return {
    id: formatTestId(3),
    kind: 'note',
    parentId: null,
    ownerId: formatTestId(2),
    authorId: formatTestId(2),
    createdAt: 0,
    updatedAt: 0,
    sharing: { everyone: null },
    data: { title: 'Shopping', text: 'milk' },
    files: [],
    conflicts: [],
    ...overrides,
  };
}

export function replaceIds(text, replacementsById) {
  return text.replace(ID_PATTERN, (id) => replacementsById.get(id) ?? id);
}

export function computeSha256(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

/**
 * A sorted form of `records` in which each id is replaced by what it refers to, so that two families can be compared.
 * `readBytes` receives one of a record's files.
 */
export async function describeRecords(records, readBytes) {
  const labelsById = new Map(
    records.map(({ id, kind, data }) => [id, encodeURIComponent(`${kind} ${findKind(kind).getTitle(data)}`)]),
  );
  const descriptions = [];
  for (const { id, kind, parentId, sharing, data, files } of records) {
    const fileDescriptions = await Promise.all(
      files.map(async (file) => [file.id, file.name, file.mimeType, computeSha256(await readBytes(file))]),
    );
    const description = [kind, id, parentId, sharing.everyone, Object.entries(data).sort(), fileDescriptions];
    descriptions.push(replaceIds(JSON.stringify(description), labelsById));
  }
  return descriptions.sort();
}

export function describeVault({ session }, kinds = listArchivedKinds()) {
  const records = kinds.flatMap((kind) => session.records.list(kind));
  return describeRecords(records, (file) => readFile(session, file));
}

/** What docs/take-out.md says that `record` becomes when the member `selfId` restores it. */
export function toExpectedRestoredRecord(record, selfId) {
  const { kind, authorId } = record;
  if (kind === 'legacy-plan')
    return { ...record, kind: 'note', data: { title: 'Letter from a legacy plan', text: record.data.letter } };
  const data = { ...record.data };
  if (kind === 'capsule') data.recipientIds = [];
  if (['capsule', 'comment', 'event-reply', 'message'].includes(kind) && authorId !== selfId)
    data.originalAuthorId = authorId;
  return { ...record, data };
}

export function describeExpectedRestore({ session }) {
  const records = listArchivedKinds().flatMap((kind) => session.records.list(kind));
  return describeRecords(
    records.map((record) => toExpectedRestoredRecord(record, session.memberId)),
    (file) => readFile(session, file),
  );
}
