import { getNow, type ServerContext } from '../context';
import type { TokenSubject } from '../http/tokens';

/** Whether the device has recently proved that the database lost changes that it had seen. */
export async function canRestore(context: ServerContext, { deviceId }: TokenSubject): Promise<boolean> {
  const device = await context.db
    .selectFrom('devices')
    .select('id')
    .where('id', '=', deviceId)
    .where('canRestoreUntil', '>', getNow(context))
    .executeTakeFirst();
  return device !== undefined;
}
