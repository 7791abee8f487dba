import { constants, deflateRawSync } from 'node:zlib';
import { createBytesSource, LIMITS } from '@vault/core';
import { Zip, zipSync } from 'fflate';
import { createHeaderLine, createRecordLine, encryptBytes, formatTestId, packArchive } from '../support/archives';

const MIB = 1024 * 1024;
const DEPTH = 50_000;
const EVERY_IMPORTER = ['archive', 'calendar', 'contacts', 'expenses', 'logins', 'tree'];
const CSV_HEADER = 'Date,Description,Category,Cost,Currency,Title,Password\n';

/** A text just under the size limit. */
function createFlood(prefix, unit, suffix = '') {
  return prefix + unit.repeat((LIMITS.fileBytes - MIB) / unit.length) + suffix;
}

/** Each entry inflates to 1 GiB and declares one byte. */
function createZipBomb(filenames) {
  const block = deflateRawSync(Buffer.alloc(MIB), { finishFlush: constants.Z_SYNC_FLUSH });
  const deflated = Buffer.concat([...Array(1024).fill(block), deflateRawSync('')]);
  const chunks = [];
  const zip = new Zip((_error, chunk) => chunks.push(chunk));
  for (const filename of filenames) {
    const entry = { filename, compression: 8, size: 1, crc: 0 };
    zip.add(entry);
    entry.ondata(null, deflated, true);
  }
  zip.end();
  return Buffer.concat(chunks);
}

function createZipOfCopies(entryCount, extension, text) {
  const bytes = Buffer.from(text);
  const entries = Array.from({ length: entryCount }, (_, index) => [`${index}.${extension}`, bytes]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

/** Declares one record more than it has. */
function createTruncatedArchive(recordCount, dataText) {
  const lines = Array.from({ length: recordCount }, (_, index) =>
    JSON.stringify(createRecordLine({ id: formatTestId(10 + index), data: null })).replace(
      '"data":null',
      `"data":${dataText}`,
    ),
  );
  return packArchive([createHeaderLine({ recordCount: recordCount + 1 }), ...lines]);
}

/** By description: the importers that get the file, and the function that creates it. */
export const HOSTILE_FILES = {
  'a file over the size limit': [EVERY_IMPORTER, () => Buffer.alloc(LIMITS.fileBytes + 1)],
  'a zip bomb': [EVERY_IMPORTER, () => createZipBomb(['data.json', 'logins.csv', 'calendar.ics'])],
  'a zip of 20,000 entries': [EVERY_IMPORTER, () => createZipOfCopies(20_000, 'csv', '')],
  'nested JSON': [EVERY_IMPORTER, () => `{"items":${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}}`],
  'nested XML': [
    EVERY_IMPORTER,
    () => `<KeePassFile><Root>${'<Group>'.repeat(DEPTH)}${'</Group>'.repeat(DEPTH)}</Root></KeePassFile>`,
  ],
  'nested calendars': [EVERY_IMPORTER, () => 'BEGIN:VCALENDAR\n'.repeat(DEPTH) + 'END:VCALENDAR\n'.repeat(DEPTH)],
  'nested vCards': [EVERY_IMPORTER, () => 'BEGIN:VCARD\n'.repeat(DEPTH) + 'END:VCARD\n'.repeat(DEPTH)],
  'nested GEDCOM': [
    EVERY_IMPORTER,
    () => `${Array.from({ length: DEPTH }, (_, level) => `${level} HEAD\n`).join('')}0 TRLR`,
  ],
  'XML entities that multiply': [
    ['logins'],
    () => {
      const entities = Array.from(
        { length: 10 },
        (_, index) => `<!ENTITY e${index + 1} "${`&e${index};`.repeat(10)}">`,
      );
      return `<?xml version="1.0"?><!DOCTYPE pwlist [<!ENTITY e0 "a">${entities.join('')}]><pwlist>&e10;</pwlist>`;
    },
  ],
  'millions of JSON values': [['logins'], () => createFlood('{"items":[', '{},', '{}]}')],
  'millions of XML elements': [['logins'], () => createFlood('<pwlist>', '<pwentry/>', '</pwlist>')],
  'millions of CSV rows': [['expenses', 'logins'], () => createFlood(CSV_HEADER, 'a\n')],
  'millions of CSV cells': [['expenses', 'logins'], () => createFlood(CSV_HEADER, `${'ab,'.repeat(10_000)}\n`)],
  'millions of quoted CSV cells': [['expenses', 'logins'], () => createFlood(CSV_HEADER, '"",')],
  'millions of calendar lines': [['calendar'], () => createFlood('BEGIN:VCALENDAR\n', 'X:1\n', 'END:VCALENDAR')],
  'millions of vCard lines': [['contacts'], () => createFlood('BEGIN:VCARD\n', 'X:1\n', 'END:VCARD')],
  'millions of vCard parameters': [['contacts'], () => createFlood('BEGIN:VCARD\nFN', ';AB', ':Ada\nEND:VCARD')],
  'millions of GEDCOM lines': [['tree'], () => createFlood('0 HEAD\n', '1 A\n', '0 TRLR')],
  'millions of lines spread over a zip': [
    ['calendar'],
    () => createZipOfCopies(24, 'ics', `BEGIN:VCALENDAR\n${'X:1\n'.repeat(500_000)}END:VCALENDAR`),
  ],
  'millions of rows spread over a zip': [
    ['logins'],
    () => createZipOfCopies(250, 'csv', `Title,Password\n${'a,b\n'.repeat(40_000)}`),
  ],
  'an encrypted zip bomb': [['archive'], () => encryptBytes(createZipBomb(['records.jsonl']))],
  'a header that asks scrypt for 1 GiB': [
    ['archive'],
    async () => Buffer.from((await packArchive([])).toString('latin1').replace(' 12\n', ' 20\n'), 'latin1'),
  ],
  'a nested record': [['archive'], () => createTruncatedArchive(1, `{"a":${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}}`)],
  'an oversized record': [['archive'], () => createTruncatedArchive(1, `{"a":"${'a'.repeat(5 * MIB)}"}`)],
  'a billion declared records': [['archive'], () => packArchive([createHeaderLine({ recordCount: 1e9 })])],
  'a truncated list of records that would fill the heap once parsed': [
    ['archive'],
    () => createTruncatedArchive(6, `{"a":[${'{},'.repeat(MIB)}{}]}`),
  ],
};

export async function createHostileSource(description) {
  const [, createContents] = HOSTILE_FILES[description];
  return createBytesSource('file', 'application/octet-stream', Buffer.from(await createContents()));
}
