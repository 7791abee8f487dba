// A child process that runs importers on hostile files, so that the test can cap its heap.
import { InputError, isVaultError } from '@vault/core';
import { createHostileSource } from './hostile-files';
import { IMPORTERS } from './importers';

async function runImporter({ importerName, description }) {
  const source = await createHostileSource(description);
  try {
    await IMPORTERS[importerName](source);
    return 'accepted';
  } catch (error) {
    return error instanceof InputError || isVaultError(error, 'file-too-large') ? 'refused' : String(error);
  }
}

process.on('message', async (request) => {
  process.send({ outcome: await runImporter(request), peakMebibytes: process.resourceUsage().maxRSS / 1024 });
});
