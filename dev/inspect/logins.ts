import { loginKind, planLoginImport } from '@vault/core/logins';
import type { InspectFile } from './main';

export const inspectFile: InspectFile = async (bytes) => {
  const { records, omissions } = await planLoginImport(bytes);
  for (const { item, reason } of omissions) console.error(`${item}: ${reason}`);
  return records.map(({ data }) => {
    const { title, username, password, urls } = loginKind.schema.parse(data);
    return { title, username, password, url: urls[0] ?? '' };
  });
};
