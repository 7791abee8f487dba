import { getKeyGeneration, getMember, getPermission } from '@vault/protocol';
import { dequal } from 'dequal';
import { type Login, loginKind } from '../kinds/login';
import { buildLocalRecord, type LocalRecord, readWithParents } from '../records/local-record';
import { canDecrypt, openRevisions } from '../records/open';
import type { VaultRecord } from '../records/record';
import type { StoredRevision } from '../records/stored-record';
import type { Session } from '../session';
import { mapInTimeSlices } from '../time-slices';

/** A card or a secret note has no password; what it protects is in its other fields. */
function getSecret({ password, details, fields, notes }: Login): unknown {
  return password || { details, fields, notes };
}

/** The revisions written before the member lost access, by an unshare or by leaving. */
function listReadableRevisions(
  session: Session,
  { grants, revisions }: LocalRecord,
  memberId: string,
): StoredRevision[] {
  const family = session.family.getValue();
  const grantCount = grants.findLastIndex(({ body }) => getPermission(body, memberId) !== undefined) + 1;
  const { retiredIndex = Infinity } = getKeyGeneration(getMember(family, memberId));
  return revisions.filter(
    ({ body }) =>
      grants.slice(0, grantCount).some(({ hash }) => hash === body.grantHash) &&
      family.entries.findLastIndex(({ hash }) => hash === body.logHead) < retiredIndex,
  );
}

/** The logins whose current secret a former member could read. Logins must be unlocked. */
export async function listExposedLogins(session: Session, formerMemberId: string): Promise<VaultRecord<Login>[]> {
  const keyring = session.getKeyring('logins');
  const logins = session.records.list(loginKind);
  const loginIds = logins.map(({ id }) => id);
  const storedRecords = await session.runExclusive(() => readWithParents(session, loginIds));

  async function isExposed({ id, data }: VaultRecord<Login>): Promise<boolean> {
    const local = buildLocalRecord(session, id, storedRecords);
    if (!local) return false;
    const revisions = listReadableRevisions(session, local, formerMemberId);
    const { opened } = await openRevisions(
      session,
      keyring,
      local,
      revisions.filter((revision) => canDecrypt(keyring, revision)),
    );
    return opened.some(({ content }) => {
      const version = loginKind.schema.safeParse(content.data).data;
      return version !== undefined && dequal(getSecret(version), getSecret(data));
    });
  }

  const results = await mapInTimeSlices(session.ports, logins, isExposed);
  return logins.filter((_, index) => results[index]);
}
