import { readCalendarFile } from '@vault/core/calendar';
import { readVCardContacts } from '@vault/core/emergency';
import { readImportFile } from '@vault/core/imports';
import { planLoginImport } from '@vault/core/logins';
import { planSplitwiseImport, readSplitwiseFile } from '@vault/core/money';
import { previewArchive } from '@vault/core/take-out';
import { readGedcom } from '@vault/core/tree';
import { TEST_PASSPHRASE } from '../support/archives';

async function planExpenseImport(bytes) {
  const file = await readSplitwiseFile(bytes);
  return planSplitwiseImport(file, file.personNames, 'the importer');
}

/** What each import screen runs on the `FileSource` that the member has picked. */
export const IMPORTERS = {
  archive: (source) => previewArchive({ source, passphrase: TEST_PASSPHRASE }),
  calendar: async (source) => readCalendarFile(await readImportFile(source), 'UTC'),
  contacts: async (source) => readVCardContacts(await readImportFile(source)),
  expenses: async (source) => planExpenseImport(await readImportFile(source)),
  logins: async (source) => planLoginImport(await readImportFile(source)),
  tree: async (source) => readGedcom(await readImportFile(source)),
};
