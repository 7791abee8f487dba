import { createRecord } from '@vault/core';
import { eventKind, loadCalendarIndex } from '@vault/core/calendar';
import { listDays } from '@vault/core/days';

/** Sets the clock of the server and its devices before each test. */
export function startEachTestAt(harness, isoTime) {
  beforeEach(() => harness.server.advanceClock(Date.parse(isoTime) - harness.server.ports.clock.getTime()));
}

export function setTimeZone(timeZone, ...devices) {
  for (const device of devices) device.ports.clock.getTimeZone = () => timeZone;
}

export function createEvent(device, fields, options?) {
  return createRecord(
    device.session,
    eventKind,
    { title: 'Swimming', end: fields.start, timeZone: 'UTC', ...fields },
    options,
  );
}

export function loadIndex(device) {
  return loadCalendarIndex(device.session, device.ports.clock.getTimeZone());
}

/** An entry appears once for each day that it touches. */
export async function listEntries(device, range) {
  const index = await loadIndex(device);
  return listDays(range).flatMap((day) => index.listDayEntries(day).map((entry) => ({ ...entry, day })));
}
