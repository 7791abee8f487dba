import { expect, type Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import {
  addNote,
  chooseAddAction,
  createFamily,
  getButton,
  getVisibleText,
  joinFamily,
  openRow,
  pickFiles,
  saveNewRecord,
} from './steps';

export const STORY = {
  founderName: 'Adaeze',
  memberName: 'Benedikt',
  familyName: 'The Quillfeathers',
  noteTitle: 'Boiler instructions',
  noteText: 'Turn the marigold dial clockwise',
  photoTitle: 'Lighthouse holiday',
  pdfTitle: 'Cottage insurance',
};

async function createStoryFiles(page: Page) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText('Policy 48213 covers the cottage', { x: 60, y: 760 });
  return {
    photo: { name: `${STORY.photoTitle}.jpg`, mimeType: 'image/jpeg', buffer: await page.screenshot({ type: 'jpeg' }) },
    pdf: { name: `${STORY.pdfTitle}.pdf`, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) },
  };
}

async function expectFirstPageShown(page: Page): Promise<void> {
  const image = page.locator('img[alt="Page 1"]');
  await expect.poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth)).toBeGreaterThan(0);
}

/** One member stores a note, a photo and a PDF, and a second opens them. It ends with the second looking at the PDF. */
export async function runMainJob(founder: Page, member: Page) {
  const founderCode = await createFamily(founder, STORY.founderName, STORY.familyName);
  const files = await createStoryFiles(founder);
  await addNote(founder, STORY.noteTitle, STORY.noteText);
  const memberCode = await joinFamily(founder, member, STORY.memberName);
  await pickFiles(founder, () => chooseAddAction(founder, 'Import photo'), files.photo);
  await saveNewRecord(founder, 'Everyone');
  await pickFiles(founder, () => chooseAddAction(founder, 'Import file'), files.pdf);
  await saveNewRecord(founder, 'Everyone');

  await openRow(member, STORY.noteTitle);
  await expect(getVisibleText(member, STORY.noteText)).toBeVisible();
  await getButton(member, 'Back').click();
  await openRow(member, STORY.photoTitle);
  await expectFirstPageShown(member);
  await getButton(member, 'Back').click();
  await openRow(member, STORY.pdfTitle);
  await expectFirstPageShown(member);
  return { files, recoveryCodes: [founderCode, memberCode] };
}
