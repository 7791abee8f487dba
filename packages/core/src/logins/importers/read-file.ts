import * as z from 'zod';
import { InputError } from '../../errors';
import { assertRecordCount, decodeText, parseJson } from '../../imports/input';
import type { ImportPlan } from '../../imports/plan';
import { isZip, readZip } from '../../imports/zip';
import type { YieldIfDue } from '../../time-slices';
import { readBitwardenJson } from './bitwarden';
import { readDashlaneJson, readHeaderlessDashlaneCsv } from './dashlane';
import { readKeePassXml } from './keepass';
import { readOnePasswordJson } from './one-password';
import { readProtonPassJson } from './proton-pass';
import type { SourceFile } from './source-item';
import { readSpreadsheet } from './spreadsheet';
import { toImportPlan } from './to-plan';

const MESSAGES = {
  unknown:
    'This file isn’t an export that the app recognises. Export your logins as an unencrypted CSV file. In a spreadsheet of your own, name the columns Title, Website, Username, Password and Notes.',
  encryptedJson:
    'This export is encrypted. In Bitwarden, export again and choose “.json”, not “.json (Encrypted)”. In other apps, choose CSV.',
  keepassDatabase: 'This is an encrypted KeePass database. Open it in KeePass and export it as XML.',
  pgp: 'This export is encrypted. In Proton Pass, export again and choose ZIP without PGP encryption. In other apps, choose CSV.',
  dashlaneArchive: 'This Dashlane export is encrypted. Export again and choose CSV.',
  onePif: 'This is 1Password’s older 1PIF format. Export again and choose 1PUX or CSV.',
  otherEntry: 'This file in the export isn’t a list of logins.',
  workbook: 'This is a spreadsheet file. Open it, save it as “CSV UTF-8”, and choose that file.',
};

/** The leading bytes, as Latin-1, of files that cannot be imported. */
const UNSUPPORTED_SIGNATURES = [
  { signature: '\x03\xd9\xa2\x9a', message: MESSAGES.keepassDatabase },
  { signature: '\xd0\xcf\x11\xe0', message: MESSAGES.workbook },
  { signature: '-----BEGIN PGP MESSAGE', message: MESSAGES.pgp },
];

const DATA_ENTRY_PATTERN = /^([^/]+\/)?(export\.data|data\.json|data\.pgp)$/;
const CSV_ENTRY_PATTERN = /^(?!__MACOSX\/|attachments\/|([^/]+\/)?files\/).*\.csv$/i;
const WORKBOOK_ENTRY_PATTERN = /^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;
/** Directories, metadata, and attachments that are reported with their items. */
const UNREPORTED_ENTRY_PATTERN = /\/$|^__MACOSX\/|export\.attributes$|^([^/]+\/)?files\//;

const encryptedJsonSchema = z.object({ encrypted: z.literal(true) });

function assertSupportedSignature(bytes: Uint8Array): void {
  const match = UNSUPPORTED_SIGNATURES.find(
    ({ signature }) => String.fromCharCode(...bytes.subarray(0, signature.length)) === signature,
  );
  if (match) throw new InputError(match.message);
}

function readJson(text: string): SourceFile | undefined {
  if (/^\*\*\*5642bee8-/m.test(text)) throw new InputError(MESSAGES.onePif);
  const json = parseJson(text);
  if (encryptedJsonSchema.safeParse(json).success) throw new InputError(MESSAGES.encryptedJson);
  return readOnePasswordJson(json) ?? readProtonPassJson(json) ?? readDashlaneJson(json) ?? readBitwardenJson(json);
}

function readTextFile(bytes: Uint8Array): SourceFile | undefined {
  assertSupportedSignature(bytes);
  const text = decodeText(bytes);
  if (/^-+ Dashlane Secured Export/.test(text)) throw new InputError(MESSAGES.dashlaneArchive);
  if (/^\s*\{/.test(text)) return readJson(text);
  if (/^\s*<(\?xml|!DOCTYPE KEEPASS|KeePassFile|pwlist|database)/.test(text)) return readKeePassXml(text.trimStart());
  return readSpreadsheet(text) ?? readHeaderlessDashlaneCsv(text);
}

function readArchive(bytes: Uint8Array): SourceFile | undefined {
  const { entryNames, files } = readZip(bytes, (name) => DATA_ENTRY_PATTERN.test(name) || CSV_ENTRY_PATTERN.test(name));
  if (entryNames.some((name) => WORKBOOK_ENTRY_PATTERN.test(name))) throw new InputError(MESSAGES.workbook);
  const sources = new Map<string, SourceFile | undefined>();
  let itemCount = 0;
  for (const [name, entryBytes] of files) {
    const source = readTextFile(entryBytes);
    itemCount += source?.itemReaders.length ?? 0;
    assertRecordCount(itemCount);
    sources.set(name, source);
  }
  const formatName = [...sources.values()].find(Boolean)?.formatName;
  const itemReaders = entryNames
    .filter((name) => !UNREPORTED_ENTRY_PATTERN.test(name))
    .flatMap((name) => sources.get(name)?.itemReaders ?? (() => ({ title: name, skipReason: MESSAGES.otherEntry })));
  return formatName === undefined ? undefined : { formatName, itemReaders };
}

export async function readLoginFile(bytes: Uint8Array, yieldIfDue?: YieldIfDue): Promise<ImportPlan> {
  const source = isZip(bytes) ? readArchive(bytes) : readTextFile(bytes);
  if (!source) throw new InputError(MESSAGES.unknown);
  return toImportPlan(source, yieldIfDue);
}
