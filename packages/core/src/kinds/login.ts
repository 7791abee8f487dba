import * as z from 'zod';
import { compareFoldedText } from '../search/words';
import { titleSchema } from './fields';
import { type DataOf, defineKind, type InputOf } from './kind';

export const LOGIN_CATEGORIES = ['website', 'bank', 'card', 'wifi', 'note'] as const;
export type LoginCategory = (typeof LOGIN_CATEGORIES)[number];

const MAX_LIST_LENGTH = 500;

/** Never trimmed: spaces are part of a secret. */
const textSchema = z.string().default('');

const loginFieldSchema = z.looseObject({ label: textSchema, value: textSchema, isHidden: z.boolean().default(false) });
export type LoginField = z.output<typeof loginFieldSchema>;

export const loginKind = defineKind({
  name: 'login',
  side: 'logins',
  schema: z.looseObject({
    title: titleSchema,
    category: z.enum(LOGIN_CATEGORIES).default('website'),
    username: textSchema,
    password: textSchema,
    urls: z.array(z.string()).max(MAX_LIST_LENGTH, `Use at most ${MAX_LIST_LENGTH} addresses`).default([]),
    /** A base32 secret or an otpauth URI. */
    totp: textSchema,
    /** The fields of the category, by the names in `CATEGORY_DETAILS`. */
    details: z.record(z.string(), z.string()).default({}),
    fields: z.array(loginFieldSchema).max(MAX_LIST_LENGTH, `Use at most ${MAX_LIST_LENGTH} fields`).default([]),
    notes: textSchema,
    folder: textSchema,
    isFavorite: z.boolean().default(false),
  }),
  defaultSharing: 'private',
  getTitle: ({ title }) => title,
  compareData: (a, b) => compareFoldedText(a.title, b.title) || compareFoldedText(a.username, b.username),
  getSearchText: ({ username, urls, folder, details, fields, notes }) =>
    [
      username,
      ...urls,
      folder,
      details.bankName,
      details.networkName,
      ...fields.map(({ label, value, isHidden }) => (isHidden ? label : `${label} ${value}`)),
      notes,
    ].join('\n'),
});

export type Login = DataOf<typeof loginKind>;
export type LoginInput = InputOf<typeof loginKind>;
