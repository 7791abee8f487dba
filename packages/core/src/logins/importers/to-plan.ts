import { assertRecordCount } from '../../imports/input';
import { type ImportPlan, type PlannedRecord, planRecord } from '../../imports/plan';
import { importedPasswordsKind, MAX_IMPORTED_PASSWORD_COUNT, type PastPassword } from '../../kinds/imported-passwords';
import { type Login, loginKind } from '../../kinds/login';
import type { YieldIfDue } from '../../time-slices';
import { listDetailFields } from '../categories';
import { parseTotp } from '../totp';
import { getDisplayHost } from '../urls';
import { assignProperties } from './details';
import type { SourceFile, SourceItem } from './source-item';

const MAX_TITLE_LENGTH = 300;
const UNSUPPORTED_TOTP_REASON = 'Its one-time codes can’t be shown here. The setup key is kept as a hidden field.';

/** Ignores the folder and the favorite flag, so that reorganizing logins does not make them new. */
function getDuplicateKey(login: Login): string {
  const { title, username, password, urls, totp, notes } = login;
  const fields = [...listDetailFields(login), ...login.fields].map(({ label, value }) => [label, value]);
  return JSON.stringify([title, username, password, urls, totp, notes, fields]);
}

function convertItem(item: SourceItem): { login: Login; omissionReasons: string[] } {
  const { category = 'website', username = '', password = '', notes = '', passwordHistory = [] } = item;
  const omissionReasons = [...(item.omissionReasons ?? [])];
  const urls = [...new Set(item.urls?.map((url) => url.trim()))].filter(Boolean);
  const assigned = assignProperties(category, item.properties ?? []);
  const fields = [...assigned.fields, ...(item.fields ?? []).filter(({ label, value }) => label || value)];

  const title = item.title.trim() || getDisplayHost(urls[0] ?? '') || username.trim() || 'Untitled';
  if (title.length > MAX_TITLE_LENGTH) fields.push({ label: 'Full title', value: title, isHidden: false });

  const totp = item.totp?.trim() ?? '';
  const isTotpSupported = totp === '' || parseTotp(totp) !== undefined;
  if (!isTotpSupported) {
    fields.push({ label: 'One-time code setup key', value: totp, isHidden: true });
    omissionReasons.push(UNSUPPORTED_TOTP_REASON);
  }

  if (passwordHistory.length > MAX_IMPORTED_PASSWORD_COUNT)
    omissionReasons.push(`Only its ${MAX_IMPORTED_PASSWORD_COUNT} most recent old passwords were kept.`);

  const login: Login = {
    title: title.slice(0, MAX_TITLE_LENGTH),
    category,
    username,
    password,
    urls,
    totp: isTotpSupported ? totp : '',
    details: assigned.details,
    fields,
    notes,
    folder: item.folder?.trim() ?? '',
    isFavorite: item.isFavorite ?? false,
  };
  return { login, omissionReasons };
}

function planLogin(login: Login, passwordHistory: readonly PastPassword[] = []): PlannedRecord {
  const passwords = [...passwordHistory]
    .sort((a, b) => (b.replacedAt ?? 0) - (a.replacedAt ?? 0))
    .slice(0, MAX_IMPORTED_PASSWORD_COUNT);
  return planRecord({
    kind: loginKind,
    data: login,
    getDuplicateKey,
    getPrivateRecords: (loginId) =>
      passwords.length > 0 ? [{ kind: importedPasswordsKind, data: { loginId, passwords } }] : [],
  });
}

export async function toImportPlan(
  { formatName, itemReaders }: SourceFile,
  yieldIfDue?: YieldIfDue,
): Promise<ImportPlan> {
  assertRecordCount(itemReaders.length);
  const plan: ImportPlan = { formatName, records: [], omissions: [] };
  for (const readItem of itemReaders) {
    await yieldIfDue?.();
    const item = readItem();
    const { login, omissionReasons } = convertItem(item);
    if (!item.skipReason) plan.records.push(planLogin(login, item.passwordHistory));
    for (const reason of item.skipReason ? [item.skipReason] : omissionReasons)
      plan.omissions.push({ item: login.title, reason });
  }
  return plan;
}
