import { setImmediate } from 'node:timers/promises';
import { mapInTimeSlices } from './time-slices';

/** Maps `itemCount` items that take 1 ms each, and returns how many of them ran in each task. */
async function countItemsPerTask(itemCount) {
  let time = 0;
  const counts = [0];
  const ports = {
    clock: { getMonotonicTime: () => time },
    yieldToEventLoop: () => setImmediate().then(() => counts.push(0)),
  };
  await mapInTimeSlices(ports, Array(itemCount).fill(0), () => {
    time++;
    counts[counts.length - 1]++;
  });
  return counts;
}

test('short work runs in one task', async () => {
  expect(await countItemsPerTask(5)).toEqual([5]);
});

test('long work is spread over tasks of less than 50 ms', async () => {
  const counts = await countItemsPerTask(1000);
  expect(counts.reduce((sum, count) => sum + count)).toBe(1000);
  expect(Math.max(...counts)).toBeLessThan(50);
});
