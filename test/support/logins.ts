import { createRecord, encodeUtf8 } from '@vault/core';
import { resolveImport, saveImport } from '@vault/core/imports';
import { listLogins, loginKind, planLoginImport } from '@vault/core/logins';

export async function unlockLogins(...devices) {
  for (const { session } of devices) await session.logins.unlock();
  return devices;
}

export function createLogin(device, data, sharing?) {
  return createRecord(device.session, loginKind, { title: 'Gas', ...data }, { sharing });
}

export function listLoginTitles(device, options?) {
  return listLogins(device.session, options).map(({ data }) => data.title);
}

export async function importLogins({ session }, text, options?) {
  await saveImport(session, await resolveImport(session, await planLoginImport(encodeUtf8(text))), options);
}
