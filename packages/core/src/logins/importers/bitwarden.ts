import * as z from 'zod';
import { assertRecordCount } from '../../imports/input';
import { LOGIN_CATEGORIES, type LoginCategory } from '../../kinds/login';
import { BITWARDEN_FIELD_TYPES, BITWARDEN_ITEM_TYPES, CATEGORY_FIELD_NAME } from '../bitwarden-format';
import { formatMonthYear } from './details';
import {
  createItemReaders,
  createListSchema,
  flattenToText,
  listProperties,
  objectSchema,
  textSchema,
} from './json-values';
import {
  DELETED_ITEM_REASON,
  describeAttachment,
  parseTime,
  PASSKEY_REASON,
  type SourceFile,
  type SourceItem,
  type SourceProperty,
} from './source-item';

const groupsSchema = createListSchema(z.object({ id: textSchema, name: textSchema }));

/** A personal export has folders, and an organization's has collections. */
const exportSchema = z.object({ folders: groupsSchema, collections: groupsSchema, items: z.array(z.unknown()) });

const itemSchema = z.object({
  type: z.number(),
  name: textSchema,
  notes: textSchema,
  favorite: z.boolean().nullish(),
  folderId: textSchema,
  collectionIds: createListSchema(textSchema),
  deletedDate: textSchema,
  fields: createListSchema(z.object({ name: textSchema, value: textSchema, type: z.number().nullish() })),
  passwordHistory: createListSchema(z.object({ password: textSchema, lastUsedDate: textSchema })),
  attachments: createListSchema(z.object({ fileName: textSchema })),
  login: z
    .object({
      username: textSchema,
      password: textSchema,
      totp: textSchema,
      uris: createListSchema(z.object({ uri: textSchema })),
      fido2Credentials: createListSchema(z.unknown()),
    })
    .nullish(),
  card: objectSchema.nullish(),
  bankAccount: objectSchema.nullish(),
  identity: objectSchema.nullish(),
  sshKey: objectSchema.nullish(),
  driversLicense: objectSchema.nullish(),
  passport: objectSchema.nullish(),
});
type BitwardenItem = z.output<typeof itemSchema>;

function getCategory({ type, bankAccount }: BitwardenItem): LoginCategory {
  if (type === BITWARDEN_ITEM_TYPES.login) return 'website';
  if (type === BITWARDEN_ITEM_TYPES.card) return 'card';
  return bankAccount ? 'bank' : 'note';
}

function listTypeProperties(item: BitwardenItem): SourceProperty[] {
  const { expMonth, expYear, ...card } = item.card ?? {};
  const expiry = formatMonthYear(flattenToText(expMonth), flattenToText(expYear));
  const { bankAccount, identity, sshKey, driversLicense, passport } = item;
  return [{ ...card, expiry }, bankAccount, identity, sshKey, driversLicense, passport].flatMap(listProperties);
}

function convertItem(item: BitwardenItem, groupNames: ReadonlyMap<string, string>): SourceItem {
  const { login } = item;
  const [folder, ...otherFolders] = [item.folderId, ...item.collectionIds].flatMap((id) => groupNames.get(id) ?? []);
  const categoryField = item.fields.find(({ name }) => name === CATEGORY_FIELD_NAME);
  // A linked field holds no value: it is an autofill alias of a built-in field.
  const fields = item.fields
    .filter((field) => field !== categoryField && field.type !== BITWARDEN_FIELD_TYPES.linked)
    .map(({ name, value, type }) => ({ label: name, value, isHidden: type === BITWARDEN_FIELD_TYPES.hidden }));
  return {
    title: item.name,
    category: LOGIN_CATEGORIES.find((category) => category === categoryField?.value) ?? getCategory(item),
    username: login?.username,
    password: login?.password,
    totp: login?.totp,
    urls: login?.uris.map(({ uri }) => uri),
    notes: item.notes,
    folder,
    isFavorite: item.favorite === true,
    properties: [
      ...listTypeProperties(item),
      // Details that Bitwarden lacks, such as a card's PIN, are kept in custom fields.
      ...fields.map((field) => ({ ...field, name: field.label })),
      { name: 'Also in', value: otherFolders.join(', ') },
    ],
    fields: fields.filter(({ value }) => value === ''),
    passwordHistory: item.passwordHistory.map(({ password, lastUsedDate }) => ({
      password,
      replacedAt: parseTime(lastUsedDate),
    })),
    omissionReasons: [
      ...(login?.fido2Credentials.length ? [PASSKEY_REASON] : []),
      ...item.attachments.map(({ fileName }) => describeAttachment(fileName)),
    ],
    skipReason: item.deletedDate ? DELETED_ITEM_REASON : undefined,
  };
}

export function readBitwardenJson(json: unknown): SourceFile | undefined {
  const { data } = exportSchema.safeParse(json);
  if (!data) return undefined;
  assertRecordCount(data.items.length);
  // Other products' exports have an `items` array too.
  if (data.items.length > 0 && !data.items.some((item) => itemSchema.safeParse(item).success)) return undefined;
  const groupNames = new Map([...data.folders, ...data.collections].map(({ id, name }) => [id, name]));
  groupNames.delete('');
  return {
    formatName: 'Bitwarden',
    itemReaders: createItemReaders(data.items, itemSchema, (item) => convertItem(item, groupNames)),
  };
}
