import pMap from 'p-map';
import type { PastPassword } from '../kinds/imported-passwords';
import type { Login, LoginField } from '../kinds/login';
import { generateId } from '../random';
import type { Session } from '../session';
import { BITWARDEN_FIELD_TYPES, BITWARDEN_ITEM_TYPES, CATEGORY_FIELD_NAME } from './bitwarden-format';
import { listDetailFields } from './categories';
import { listLoginFolders, listLogins } from './list';
import { listPasswordHistory } from './password-history';

const CONCURRENT_HISTORY_COUNT = 32;

function toBitwardenFields(fields: readonly LoginField[]) {
  const { hidden, text } = BITWARDEN_FIELD_TYPES;
  return fields.map(({ label, value, isHidden }) => ({ name: label, value, type: isHidden ? hidden : text }));
}

function toBitwardenCard(login: Login) {
  const { cardholder, cardNumber, securityCode, expiry = '' } = login.details;
  const [, month, year] = /^0?([1-9]|1[0-2]) ?\/ ?(?:20)?(\d\d)$/.exec(expiry) ?? [];
  const otherDetails = listDetailFields(login).filter(({ name }) => name === 'pin' || (name === 'expiry' && !month));
  return {
    type: BITWARDEN_ITEM_TYPES.card,
    card: {
      cardholderName: cardholder,
      number: cardNumber,
      code: securityCode,
      expMonth: month,
      expYear: year && `20${year}`,
    },
    fields: toBitwardenFields([...otherDetails, ...login.fields]),
  };
}

function toBitwardenContent(login: Login) {
  const { category, username, password, urls, totp } = login;
  const hasCredentials = Boolean(username || password || totp) || urls.length > 0;
  if (category === 'card' && !hasCredentials) return toBitwardenCard(login);

  const isLogin = category === 'website' || hasCredentials;
  const isCategoryImplied = category === (isLogin ? 'website' : 'note');
  const fields = toBitwardenFields([
    ...listDetailFields(login),
    ...login.fields,
    ...(isCategoryImplied ? [] : [{ label: CATEGORY_FIELD_NAME, value: category, isHidden: false }]),
  ]);
  if (!isLogin) return { type: BITWARDEN_ITEM_TYPES.secureNote, secureNote: { type: 0 }, fields };
  const uris = urls.map((uri) => ({ match: null, uri }));
  return { type: BITWARDEN_ITEM_TYPES.login, login: { uris, username, password, totp: totp || null }, fields };
}

function toBitwardenHistory(history: readonly PastPassword[], defaultTime: number) {
  return history.map(({ password, replacedAt = defaultTime }) => ({
    password,
    lastUsedDate: new Date(replacedAt).toJSON(),
  }));
}

/** Every login that the member can open, own and shared, as an unencrypted Bitwarden export. */
export async function exportBitwardenJson(session: Session): Promise<string> {
  // Throws while logins are locked, when the export would otherwise be empty.
  session.getKeyring('logins');
  const folderIds = new Map(listLoginFolders(session).map((name) => [name, generateId(session.ports.crypto)]));
  const items = await pMap(
    listLogins(session),
    async (record) => ({
      id: record.id,
      organizationId: null,
      collectionIds: null,
      folderId: folderIds.get(record.data.folder) ?? null,
      name: record.data.title,
      notes: record.data.notes || null,
      favorite: record.data.isFavorite,
      reprompt: 0,
      ...toBitwardenContent(record.data),
      passwordHistory: toBitwardenHistory(await listPasswordHistory(session, record), record.createdAt),
    }),
    { concurrency: CONCURRENT_HISTORY_COUNT },
  );
  const folders = [...folderIds].map(([name, id]) => ({ id, name }));
  return JSON.stringify({ encrypted: false, folders, items }, null, 2);
}
