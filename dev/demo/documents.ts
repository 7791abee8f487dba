import {
  createBytesSource,
  createRecord,
  type DocumentData,
  documentKind,
  EVERYONE_SHARING,
  importFile,
  type Session,
} from '@vault/core';
import { PDF_MIME_TYPE } from '@vault/core/documents';
import type { DemoFamily } from './family';
import { drawLetterPdf, drawLetterThumbnail, type Letter } from './letters';

async function addLetter(
  session: Session,
  details: Partial<DocumentData> & { title: string },
  letter: Letter,
): Promise<void> {
  const pdf = await importFile(
    session,
    createBytesSource(`${details.title}.pdf`, PDF_MIME_TYPE, await drawLetterPdf(letter)),
  );
  const thumbnail = await importFile(
    session,
    createBytesSource('Thumbnail.bmp', 'image/bmp', drawLetterThumbnail(letter)),
  );
  const data = {
    ...details,
    pages: [{ fileId: pdf.id, thumbnailFileId: thumbnail.id, pageCount: 1 }],
    ocrText: [letter.sender, ...letter.lines].join('\n'),
  };
  await createRecord(session, documentKind, data, { files: [pdf, thumbnail], sharing: EVERYONE_SHARING });
}

export async function addDemoDocuments({ ada, ben, zara, grandmaId, getDay }: DemoFamily): Promise<void> {
  const formatDay = (offsetDays: number) =>
    new Date(getDay(offsetDays)).toLocaleDateString('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
  await addLetter(
    ada,
    { title: 'Home insurance', category: 'Insurance', date: getDay(-341), expiryDate: getDay(24) },
    {
      sender: 'Harbour Home Insurance',
      color: [47, 102, 144],
      lines: [
        'Policy 48213',
        `Issued ${formatDay(-341)}`,
        'Buildings and contents at 14 Orchard Lane',
        'Claims line 01632 960 118',
        `Renewal date ${formatDay(24)}`,
        'Total to pay £412.50',
      ],
    },
  );
  await addLetter(
    ada,
    { title: 'Zara’s bus pass', category: 'School', expiryDate: getDay(61), taggedPersonIds: [zara.memberId] },
    {
      sender: 'Valley Buses',
      color: [122, 75, 148],
      lines: ['Student travel pass', 'Zara Okafor', 'Pass number VB 204 771', `Valid until ${formatDay(61)}`],
    },
  );
  await addLetter(
    ben,
    { title: 'Boiler service', category: 'Home' },
    {
      sender: 'Finch & Daughters Heating',
      color: [168, 69, 42],
      lines: [
        `Invoice 2291, ${formatDay(-6)}`,
        'Annual boiler service £80.00',
        'VAT £16.00',
        'Total £96.00',
        `Next service due ${formatDay(359)}`,
      ],
    },
  );
  await addLetter(
    ben,
    { title: 'Grandma’s glasses prescription', category: 'Medical', date: getDay(-40), taggedPersonIds: [grandmaId] },
    {
      sender: 'Market Street Opticians',
      color: [31, 111, 99],
      lines: [
        'Ruth Okafor',
        `Eye test on ${formatDay(-40)}`,
        'Right eye +2.25, left eye +2.50',
        'Varifocal lenses advised',
      ],
    },
  );
}
