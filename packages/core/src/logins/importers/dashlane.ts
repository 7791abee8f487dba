// The exports of Dashlane's former desktop apps. Its current export is a zip of CSV files with headers.
import * as z from 'zod';
import { type CsvRow, readCsvRows } from '../../imports/csv';
import type { LoginCategory } from '../../kinds/login';
import { createItemReaders, listProperties, textSchema } from './json-values';
import { NOT_A_LOGIN_REASON, type SourceFile, type SourceItem } from './source-item';

/** By section name. Any other section's items become notes with fields. */
const CATEGORIES = new Map<string, LoginCategory>([
  ['AUTHENTIFIANT', 'website'],
  ['PAYMENTMEAN_PAYPAL', 'website'],
  ['PAYMENTMEANS_CREDITCARD', 'card'],
  ['BANKSTATEMENT', 'bank'],
]);

/** A line whose second cell is a URL or a domain name. */
const LOGIN_LINE_PATTERN = /^[^,\n]*,"?(https?:\/\/|[\w-]+\.[a-z])[^,@\s]*,/im;

const exportSchema = z.object({ AUTHENTIFIANT: z.array(z.unknown()) }).catchall(z.array(z.unknown()));

const itemSchema = z.looseObject({
  title: textSchema,
  name: textSchema,
  BankAccountName: textSchema,
  login: textSchema,
  email: textSchema,
  password: textSchema,
  domain: textSchema,
  note: textSchema,
});

function convertJsonItem(item: z.output<typeof itemSchema>, sectionName: string): SourceItem {
  const { title, name, BankAccountName, login, email, password, domain, note, ...others } = item;
  if (sectionName === 'EMAIL') return { title: email, skipReason: 'It is only an email address for filling in forms.' };
  return {
    title: title || name || BankAccountName,
    category: CATEGORIES.get(sectionName) ?? 'note',
    username: login || email,
    password,
    urls: [domain],
    notes: note,
    properties: listProperties({ ...others, email: login ? email : '' }),
  };
}

export function readDashlaneJson(json: unknown): SourceFile | undefined {
  const { data } = exportSchema.safeParse(json);
  if (!data) return undefined;
  const itemReaders = Object.entries(data).flatMap(([sectionName, values]) =>
    createItemReaders(values, itemSchema, (item) => convertJsonItem(item, sectionName)),
  );
  return { formatName: 'Dashlane', itemReaders };
}

/** A login's cells are title, URL, username, an optional second username, password and note. */
function convertCsvRow({ cells, rowNumber }: CsvRow): SourceItem {
  if (cells.length !== 5 && cells.length !== 6) return { title: `Row ${rowNumber}`, skipReason: NOT_A_LOGIN_REASON };
  const [title = '', url = '', username, secondUsername = ''] = cells.slice(0, -2);
  const [password, notes] = cells.slice(-2);
  return { title, urls: [url], username, password, notes, properties: listProperties({ secondUsername }) };
}

/** The file has no header, so it is recognized by the shape of its rows. */
export function readHeaderlessDashlaneCsv(text: string): SourceFile | undefined {
  if (!LOGIN_LINE_PATTERN.test(text)) return undefined;
  const items = readCsvRows(text, ',').map(convertCsvRow);
  const urls = items.flatMap((item) => item.urls ?? []);
  // An unknown header row would have a word in the URL position.
  const hasOnlyUrls = urls.length > 0 && urls.every((url) => url === '' || /[.:]/.test(url));
  return hasOnlyUrls ? { formatName: 'Dashlane', itemReaders: items.map((item) => () => item) } : undefined;
}
