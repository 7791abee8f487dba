// Reads `export.data` of a 1PUX archive.
import * as z from 'zod';
import type { LoginCategory } from '../../kinds/login';
import { formatMonthYear } from './details';
import { createItemReaders, createListSchema, flattenToText, objectSchema, textSchema } from './json-values';
import {
  DELETED_ITEM_REASON,
  describeAttachment,
  PASSKEY_REASON,
  type SourceFile,
  type SourceItem,
  type SourceProperty,
} from './source-item';

/** By `categoryUuid`. Any other category becomes a note with fields. */
const CATEGORIES = new Map<string, LoginCategory>([
  ['001', 'website'],
  ['002', 'card'],
  ['005', 'website'],
  ['101', 'bank'],
  ['109', 'wifi'],
]);
const HIDDEN_VALUE_TYPES = ['concealed', 'totp', 'creditCardNumber', 'sshKey'];
/** Buttons, checkboxes, submit inputs and radio buttons, saved from a sign-in page. */
const FORM_CONTROL_TYPES = ['B', 'C', 'I', 'R'];

const vaultSchema = z.object({ attrs: z.object({ name: textSchema }).nullish(), items: createListSchema(z.unknown()) });
const exportSchema = z.object({ accounts: z.array(z.object({ vaults: z.array(vaultSchema) })) });
const fileSchema = z.object({ fileName: textSchema }).nullish();

/** `value` has a single key, which names its type. */
const sectionFieldSchema = z.object({
  id: textSchema,
  title: textSchema,
  value: z.looseObject({ file: fileSchema, sshKey: z.object({ privateKey: textSchema }).nullish() }),
});
type SectionField = z.output<typeof sectionFieldSchema>;

const itemSchema = z.object({
  categoryUuid: textSchema,
  favIndex: z.number().nullish(),
  state: textSchema,
  trashed: z.boolean().nullish(),
  overview: z.object({
    title: textSchema,
    url: textSchema,
    urls: createListSchema(z.object({ url: textSchema })),
    tags: createListSchema(textSchema),
  }),
  details: z.object({
    loginFields: createListSchema(
      z.object({ name: textSchema, value: textSchema, fieldType: textSchema, designation: textSchema }),
    ),
    password: textSchema,
    notesPlain: textSchema,
    sections: createListSchema(z.object({ fields: createListSchema(sectionFieldSchema) })),
    passwordHistory: createListSchema(z.object({ value: textSchema, time: z.number().nullish() })),
    documentAttributes: fileSchema,
    passkey: objectSchema.nullish(),
  }),
});

/** Early exports wrap each item in an object. */
const wrappedItemSchema = z.union([itemSchema, z.object({ item: itemSchema }).transform(({ item }) => item)]);

function formatFieldValue({ value }: SectionField): string {
  if (value.sshKey) return value.sshKey.privateKey;
  const text = flattenToText(value);
  if (value.monthYear) return formatMonthYear(text.slice(4), text.slice(0, 4));
  // `toJSON` returns null for a date that is out of range.
  if (typeof value.date === 'number') return flattenToText(new Date(value.date * 1000).toJSON()).slice(0, 10);
  return text;
}

function toProperty(field: SectionField): SourceProperty {
  return {
    name: field.id,
    label: field.title || undefined,
    value: formatFieldValue(field),
    isHidden: HIDDEN_VALUE_TYPES.some((type) => type in field.value),
  };
}

function convertItem(item: z.output<typeof itemSchema>, vaultName: string): SourceItem {
  const { overview, details } = item;
  const [usernameField, passwordField] = ['username', 'password'].map((designation) =>
    details.loginFields.find((field) => field.designation === designation && field.value),
  );
  const otherLoginFields = details.loginFields.filter(
    (field) => field !== usernameField && field !== passwordField && !FORM_CONTROL_TYPES.includes(field.fieldType),
  );
  const sectionFields = details.sections.flatMap(({ fields }) => fields);
  const totpField = sectionFields.find(({ value }) => value.totp);
  const wifiPasswordField = sectionFields.find(({ id }) => id === 'wireless_password');
  const files = [details.documentAttributes, ...sectionFields.map(({ value }) => value.file)];
  return {
    title: overview.title,
    category: CATEGORIES.get(item.categoryUuid) ?? 'note',
    username: usernameField?.value,
    password: wifiPasswordField ? formatFieldValue(wifiPasswordField) : (passwordField?.value ?? details.password),
    urls: [overview.url, ...overview.urls.map(({ url }) => url)],
    totp: totpField && formatFieldValue(totpField),
    notes: details.notesPlain,
    folder: item.state === 'archived' ? `${vaultName}/Archive` : vaultName,
    isFavorite: Boolean(item.favIndex),
    properties: [
      ...otherLoginFields.map(({ name, value, fieldType }) => ({ name, value, isHidden: fieldType === 'P' })),
      ...sectionFields
        .filter((field) => field !== totpField && field !== wifiPasswordField && !field.value.file)
        .map(toProperty),
      { name: 'tags', value: overview.tags.join(', ') },
    ],
    passwordHistory: details.passwordHistory.map(({ value, time }) => ({
      password: value,
      replacedAt: time ? time * 1000 : undefined,
    })),
    omissionReasons: [
      ...files.flatMap((file) => (file ? [describeAttachment(file.fileName)] : [])),
      ...(details.passkey ? [PASSKEY_REASON] : []),
    ],
    skipReason: item.trashed ? DELETED_ITEM_REASON : undefined,
  };
}

export function readOnePasswordJson(json: unknown): SourceFile | undefined {
  const vaults = exportSchema.safeParse(json).data?.accounts.flatMap((account) => account.vaults);
  const itemReaders = vaults?.flatMap((vault) =>
    createItemReaders(vault.items, wrappedItemSchema, (item) => convertItem(item, vault.attrs?.name ?? '')),
  );
  return itemReaders && { formatName: '1Password', itemReaders };
}
