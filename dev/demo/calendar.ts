import { createRecord, type Session } from '@vault/core';
import { type EventInput, eventKind, saveReply, setReminderDone } from '@vault/core/calendar';
import { addDays, getWeekStart, MINUTES_PER_DAY } from '@vault/core/days';
import type { DemoFamily } from './family';

function addEvent(session: Session, event: EventInput) {
  return createRecord(session, eventKind, { timeZone: session.ports.clock.getTimeZone(), ...event });
}

function getTimes(day: string, startTime: string, endTime = startTime) {
  return { start: `${day}T${startTime}:00`, end: `${day}T${endTime}:00` };
}

async function addRoutines({ ada, ben, zara, grandmaId, getDay }: DemoFamily): Promise<void> {
  const monday = getWeekStart(getDay(-42), 1);
  const rule = 'FREQ=WEEKLY';
  await addEvent(zara, {
    title: 'Swimming club',
    ...getTimes(addDays(monday, 1), '17:00', '18:30'),
    rule,
    place: 'Riverside Pool',
    attendeeIds: [zara.memberId],
    offsets: [60],
  });
  await addEvent(ada, {
    title: 'Choir',
    ...getTimes(addDays(monday, 2), '19:00', '21:00'),
    rule,
    attendeeIds: [ada.memberId],
  });
  await addEvent(ben, {
    title: 'Allotment',
    ...getTimes(addDays(monday, 5), '10:00', '12:00'),
    rule,
    attendeeIds: [ben.memberId],
  });
  await addEvent(ada, {
    title: 'Lunch at Grandma’s',
    ...getTimes(addDays(monday, 6), '13:00', '15:30'),
    rule: 'FREQ=WEEKLY;INTERVAL=2',
    attendeeIds: [grandmaId, ada.memberId, zara.memberId],
  });
  await addEvent(ben, {
    title: 'Call Uncle Emeka',
    ...getTimes(addDays(monday, 3), '13:00', '13:45'),
    timeZone: 'America/Toronto',
    rule: 'FREQ=WEEKLY;INTERVAL=4',
  });
}

async function addReminders({ ada, ben, getDay }: DemoFamily): Promise<void> {
  const addReminder = (session: Session, title: string, day: string) =>
    addEvent(session, { type: 'reminder', title, start: day, end: day, attendeeIds: [session.memberId], offsets: [0] });
  await addReminder(ada, 'Sign the school trip form', getDay(0));
  await addReminder(ben, 'Read the meters', getDay(6));
  const done = await addReminder(ben, 'Return library books', getDay(-2));
  await setReminderDone(ben, { eventId: done.id, originalStart: done.data.start }, true);
}

export async function addDemoCalendar(family: DemoFamily): Promise<void> {
  const { ada, ben, zara, grandmaId, getDay } = family;
  await addRoutines(family);
  await addReminders(family);
  await addEvent(zara, {
    title: 'Geography trip',
    start: getDay(9),
    end: getDay(11),
    place: 'Malham',
    attendeeIds: [zara.memberId],
  });
  await addEvent(ada, {
    title: 'Eye clinic',
    ...getTimes(getDay(5), '09:30', '10:30'),
    place: 'St Luke’s, second floor',
    notes: 'Bring her current glasses. She can’t drive afterwards.',
    attendeeIds: [grandmaId, ada.memberId],
    offsets: [MINUTES_PER_DAY],
  });
  const evening = await addEvent(ben, {
    title: 'Parents’ evening',
    ...getTimes(getDay(2), '18:00', '19:30'),
    place: 'School hall',
    attendeeIds: [ben.memberId, ada.memberId],
    offsets: [30],
  });
  await saveReply(ben, { eventId: evening.id, originalStart: evening.data.start }, true);
  await family.syncAll();
}
