import { getToday } from '../days';
import { type EventData, eventKind } from '../kinds/event';
import type { VaultRecord } from '../records/record';
import type { Session } from '../session';

/** Future occasions, soonest first, then those that began in the past, latest first. */
export function listOccasions({ records, ports }: Session): VaultRecord<EventData>[] {
  const today = getToday(ports.clock);
  const occasions = records
    .list(eventKind)
    .filter(({ data }) => data.type === 'occasion')
    .sort((a, b) => a.data.start.localeCompare(b.data.start));
  return [
    ...occasions.filter(({ data }) => data.end >= today),
    ...occasions.filter(({ data }) => data.end < today).reverse(),
  ];
}
