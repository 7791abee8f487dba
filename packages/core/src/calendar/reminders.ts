import {
  type Audience,
  getPermission,
  listActiveMembers,
  MAX_REMINDERS_PER_RECORD,
  MINUTE_MS,
  type Reminder,
} from '@vault/protocol';
import { getOrCreate } from '../collections';
import { addDays, addMonths, type DayRange, getToday, listDeclaredDays, toUnixTime } from '../days';
import { type EventData, eventKind } from '../kinds/event';
import type { DeclaredDate } from '../kinds/kind';
import { findKind } from '../kinds/registry';
import { reminderStateKind } from '../kinds/reminder-state';
import type { Session } from '../session';
import { getMorningTime } from './morning';
import { isSeries } from './occurrence';

const HORIZON_MONTH_COUNT = 13;
/** The server's clock decides what is past, so a device whose clock is a little fast still uploads these. */
const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

export interface ReminderSource {
  /** Absent for a record that is not saved yet. */
  id?: string;
  kind: string;
  data: object;
}

/** From two days ago, which covers every zone's today, to 13 months ahead. */
function getReminderRange(session: Session): DayRange {
  const today = getToday(session.ports.clock);
  return { from: addDays(today, -2), to: addDays(addMonths(today, HORIZON_MONTH_COUNT), 1) };
}

function listRemindedDates({ kind, data }: ReminderSource): DeclaredDate[] {
  return (findKind(kind)?.getDates?.(data) ?? []).filter(({ reminderDays }) => reminderDays?.length);
}

/** A cheap test that needs no recurrence library. When it is false, `computeReminders` returns none. */
export function canHaveReminders(session: Session, source: ReminderSource): boolean {
  if (source.kind !== eventKind.name) return listRemindedDates(source).length > 0;
  const event = source.data as EventData;
  if (event.type === 'reminder' && session.records.listChildren(reminderStateKind, source.id ?? '').length > 0)
    return true;
  if (![event, ...event.overrides].some(({ offsets }) => offsets?.length)) return false;
  return isSeries(event) || event.offsets.some((offset) => offset < 0) || event.end >= getReminderRange(session).from;
}

/** Notifies the owner and the people whom the date is about, or all readers if it names nobody. */
function listDeclaredReminders(
  declared: DeclaredDate,
  ownerId: string,
  readerIds: string[],
  range: DayRange,
  zone: string,
) {
  const { personIds = [], reminderDays = [] } = declared;
  const memberIds = readerIds.filter((id) => personIds.length === 0 || id === ownerId || personIds.includes(id));
  return reminderDays.flatMap((dayCount) =>
    listDeclaredDays(declared, { from: addDays(range.from, dayCount), to: addDays(range.to, dayCount) }).map((day) => ({
      dueAt: getMorningTime(addDays(day, -dayCount), zone),
      memberIds,
    })),
  );
}

/** One entry per due time, earliest first, so that no member is notified twice at once. */
function mergeReminders(reminders: readonly Reminder[]): Reminder[] {
  const memberIdsByTime = new Map<number, Set<string>>();
  for (const { dueAt, memberIds } of reminders)
    for (const id of memberIds) getOrCreate(memberIdsByTime, dueAt, () => new Set<string>()).add(id);
  return [...memberIdsByTime].map(([dueAt, ids]) => ({ dueAt, memberIds: [...ids] })).sort((a, b) => a.dueAt - b.dueAt);
}

/** The due times of a live record for the next 13 months. Past the protocol's limit, the earliest are kept. */
export async function computeReminders(
  session: Session,
  source: ReminderSource,
  audience: Audience,
): Promise<Reminder[]> {
  if (!canHaveReminders(session, source)) return [];
  const { clock } = session.ports;
  const zone = clock.getTimeZone();
  const range = getReminderRange(session);
  const readerIds = listActiveMembers(session.family.getValue())
    .map(({ id }) => id)
    .filter((id) => getPermission(audience, id));
  let reminders: Reminder[];
  if (source.kind === eventKind.name) {
    const { listEventReminders } = await import('./lazy-exports');
    reminders = listEventReminders(session, {
      eventId: source.id ?? '',
      event: source.data as EventData,
      readerIds,
      range,
    });
  } else {
    reminders = listRemindedDates(source).flatMap((declared) =>
      listDeclaredReminders(declared, audience.authorId, readerIds, range, zone),
    );
  }
  const [earliest, latest] = [clock.getTime() - CLOCK_TOLERANCE_MS, toUnixTime(range.to, zone)];
  return mergeReminders(reminders.filter(({ dueAt }) => dueAt > earliest && dueAt < latest)).slice(
    0,
    MAX_REMINDERS_PER_RECORD,
  );
}
