import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';
import { runMainJob } from './support/main-job';
import { getButton } from './support/steps';

test('main job: one member stores a note, a photo and a PDF, and a second opens them on their own device', async ({
  openDevice,
}) => {
  const [founder, member] = [await openDevice(), await openDevice()];
  const { files } = await runMainJob(founder.page, member.page);

  const [download] = await Promise.all([
    member.page.waitForEvent('download'),
    getButton(member.page, 'Save original').click(),
  ]);
  expect(await readFile(await download.path())).toEqual(files.pdf.buffer);
});
