import * as z from 'zod';
import { daySchema } from '../days';
import { titleSchema } from './fields';
import { type DataOf, defineKind } from './kind';

/** Each entry of `pages` has a file and a thumbnail, and a record holds 400 files. */
const MAX_DOCUMENT_FILES = 200;
/** At three bytes a character, this leaves room for the list of files in one revision. */
export const MAX_DOCUMENT_TEXT_LENGTH = 200_000;
const MAX_TAGGED_PEOPLE = 100;
const EXPIRY_REMINDER_DAYS = [30, 7];

export const DOCUMENT_CATEGORIES = [
  'Identity',
  'Insurance',
  'Medical',
  'Home',
  'Vehicle',
  'Bank and tax',
  'Bill',
  'Receipt',
  'Warranty',
  'School',
  'Work',
  'Legal',
];

/** One picture, or one PDF with all its pages. */
const pageSchema = z.looseObject({
  fileId: z.string(),
  thumbnailFileId: z.string().optional(),
  /** Absent for a picture. */
  pageCount: z.int().min(1).optional(),
  /** Set until the file's text has been added to `ocrText`. */
  isUnread: z.boolean().optional(),
});

export const documentKind = defineKind({
  name: 'document',
  side: 'vault',
  schema: z.looseObject({
    title: titleSchema,
    /** In reading order. */
    pages: z.array(pageSchema).max(MAX_DOCUMENT_FILES, `Use at most ${MAX_DOCUMENT_FILES} pages`),
    ocrText: z.string().max(MAX_DOCUMENT_TEXT_LENGTH, 'This text is too long').default(''),
    /** Set once a member has changed `ocrText`. Recognition then only adds to it. */
    isTextEdited: z.boolean().optional(),
    /** The device that reads the unread pages without being asked. */
    readingDeviceId: z.string().optional(),
    category: z.string().max(100).optional(),
    date: daySchema.optional(),
    expiryDate: daySchema.optional(),
    taggedPersonIds: z.array(z.string()).max(MAX_TAGGED_PEOPLE).default([]),
  }),
  defaultSharing: 'private',
  getTitle: ({ title }) => title,
  getSearchText: ({ category, ocrText }) => (category ? `${ocrText}\n${category}` : ocrText),
  getTaggedPersonIds: ({ taggedPersonIds }) => taggedPersonIds,
  getDates: ({ title, expiryDate, taggedPersonIds }) =>
    expiryDate
      ? [
          {
            label: `${title} expires`,
            date: expiryDate,
            personIds: taggedPersonIds,
            reminderDays: EXPIRY_REMINDER_DAYS,
          },
        ]
      : [],
});

export type DocumentData = DataOf<typeof documentKind>;
export type DocumentPage = z.infer<typeof pageSchema>;
