// WebCrypto may settle its promises without a new task, so a long run of operations would freeze the screen.
import pMap from 'p-map';
import type { ClientPorts } from './ports';

const TIME_SLICE_MS = 16;
/** The items that are in progress may all finish in one task, so the costlier an item, the fewer at a time. */
const DEFAULT_CONCURRENCY = 16;
/** For verifying or decrypting a record. It keeps a thread pool busy, where WebCrypto has one. */
export const READ_CONCURRENCY = 128;

type SlicerPorts = Pick<ClientPorts, 'clock' | 'yieldToEventLoop'>;

/** Await it before each step of long work. It pauses whenever a time slice has run out. */
export type YieldIfDue = () => Promise<void>;

export function createTimeSlicer({ clock, yieldToEventLoop }: SlicerPorts): YieldIfDue {
  let deadline = clock.getMonotonicTime() + TIME_SLICE_MS;
  let pause = Promise.resolve();
  async function startNextSlice(): Promise<void> {
    deadline = Infinity;
    await yieldToEventLoop();
    deadline = clock.getMonotonicTime() + TIME_SLICE_MS;
  }
  return () => {
    if (clock.getMonotonicTime() > deadline) pause = startNextSlice();
    return pause;
  };
}

/** Maps several items at a time, and keeps their order. */
export function mapInTimeSlices<Item, Result>(
  ports: SlicerPorts,
  items: readonly Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  concurrency = DEFAULT_CONCURRENCY,
): Promise<Result[]> {
  const yieldIfDue = createTimeSlicer(ports);
  return pMap(items, (item) => yieldIfDue().then(() => mapItem(item)), { concurrency });
}
