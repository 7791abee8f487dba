import * as z from 'zod';
import type { LoginCategory, LoginField } from '../../kinds/login';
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
  PASSKEY_REASON,
  type SourceFile,
  type SourceItem,
} from './source-item';

const TRASHED_STATE = 2;

/** By item type. Any other type becomes a note with fields. */
const CATEGORIES = new Map<string, LoginCategory>([
  ['login', 'website'],
  ['alias', 'website'],
  ['creditCard', 'card'],
  ['wifi', 'wifi'],
]);

const exportSchema = z.object({
  vaults: z.record(z.string(), z.object({ name: textSchema, items: z.array(z.unknown()) })),
});

const fieldsSchema = createListSchema(
  z
    .object({ fieldName: textSchema, type: textSchema, data: objectSchema })
    .transform(({ fieldName, type, data }): LoginField => ({
      label: fieldName,
      value: flattenToText(data),
      isHidden: type === 'hidden' || type === 'totp',
    })),
);
const sectionsSchema = createListSchema(z.object({ sectionFields: fieldsSchema })).transform((sections) =>
  sections.flatMap(({ sectionFields }) => sectionFields),
);

const contentSchema = z.looseObject({
  /** Later versions split it into `itemUsername` and `itemEmail`. */
  username: textSchema,
  itemUsername: textSchema,
  itemEmail: textSchema,
  password: textSchema,
  urls: createListSchema(textSchema),
  autofillUrls: createListSchema(z.object({ url: textSchema })),
  totpUri: textSchema,
  passkeys: createListSchema(z.unknown()),
  expirationDate: textSchema,
  /** Only in CSV. */
  note: textSchema,
  // Numeric enumerations, which mean nothing to a reader.
  cardType: z.unknown().optional(),
  security: z.unknown().optional(),
  extraPersonalDetails: fieldsSchema,
  extraAddressDetails: fieldsSchema,
  extraContactDetails: fieldsSchema,
  extraWorkDetails: fieldsSchema,
  extraSections: sectionsSchema,
  sections: sectionsSchema,
});

const itemSchema = z.object({
  state: z.number().nullish(),
  pinned: z.boolean().nullish(),
  aliasEmail: textSchema,
  files: createListSchema(z.unknown()),
  data: z.object({
    type: textSchema,
    metadata: z.object({ name: textSchema, note: textSchema }),
    content: contentSchema,
    extraFields: fieldsSchema,
  }),
});

export function getProtonCategory(type: string): LoginCategory {
  return CATEGORIES.get(type) ?? 'note';
}

function convertContent(content: z.output<typeof contentSchema>) {
  const username = content.itemUsername || content.username || content.itemEmail;
  return {
    username,
    password: content.password,
    urls: [...content.urls, ...content.autofillUrls.map(({ url }) => url)],
    totp: content.totpUri,
    properties: [
      { name: 'email', value: content.itemEmail === username ? '' : content.itemEmail },
      { name: 'expiry', value: content.expirationDate.replace(/^(\d{4})-(\d\d)$/, '$2/$1') },
      ...listProperties(content).filter(({ name }) => !(name in contentSchema.shape)),
    ],
    fields: [
      ...content.extraPersonalDetails,
      ...content.extraAddressDetails,
      ...content.extraContactDetails,
      ...content.extraWorkDetails,
      ...content.extraSections,
      ...content.sections,
    ],
  };
}

/** The CSV export writes the content of a card or an identity as JSON in the note column. */
export function readProtonNote(note: string): Partial<SourceItem> {
  try {
    const content = contentSchema.parse(JSON.parse(note));
    return { ...convertContent(content), notes: content.note };
  } catch {
    return { notes: note };
  }
}

function convertItem({ data, ...item }: z.output<typeof itemSchema>, vaultName: string): SourceItem {
  const content = convertContent(data.content);
  return {
    ...content,
    title: data.metadata.name,
    category: getProtonCategory(data.type),
    username: content.username || item.aliasEmail,
    notes: data.metadata.note,
    folder: vaultName,
    isFavorite: item.pinned === true,
    fields: [...content.fields, ...data.extraFields],
    omissionReasons: [
      ...(data.content.passkeys.length > 0 ? [PASSKEY_REASON] : []),
      ...item.files.map((file) => describeAttachment(flattenToText(file))),
    ],
    skipReason: item.state === TRASHED_STATE ? DELETED_ITEM_REASON : undefined,
  };
}

export function readProtonPassJson(json: unknown): SourceFile | undefined {
  const { data } = exportSchema.safeParse(json);
  if (!data) return undefined;
  const itemReaders = Object.values(data.vaults).flatMap((vault) =>
    createItemReaders(vault.items, itemSchema, (item) => convertItem(item, vault.name)),
  );
  return { formatName: 'Proton Pass', itemReaders };
}
