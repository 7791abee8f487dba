import { type FamilyState, foldLogEntries, logEntrySchema, parseSignedBody, type Signed } from '@vault/protocol';
import type { Database } from '../database/connection';

export async function readFamily(db: Database, familyId: string): Promise<FamilyState> {
  const rows = await db
    .selectFrom('logEntries')
    .select(['hash', 'body', 'signature'])
    .where('familyId', '=', familyId)
    .orderBy('index')
    .execute();
  return foldLogEntries(
    familyId,
    rows.map(({ hash, ...signed }) => ({ hash, signed, body: parseSignedBody(logEntrySchema, signed) })),
  );
}

export interface LogReader {
  familyId: string;
  departedChangeNumber: number | null;
}

/** The highest change number whose rows `reader` may see. */
export function getVisibleChangeLimit(reader: LogReader): number {
  return reader.departedChangeNumber ?? 2 ** 31 - 1;
}

export function readLogEntries(db: Database, reader: LogReader, startIndex = 0): Promise<Signed[]> {
  return db
    .selectFrom('logEntries')
    .select(['body', 'signature'])
    .where('familyId', '=', reader.familyId)
    .where('index', '>=', startIndex)
    .where('changeNumber', '<=', getVisibleChangeLimit(reader))
    .orderBy('index')
    .execute();
}
