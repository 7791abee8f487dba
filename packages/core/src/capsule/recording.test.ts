import { monitorRecording } from './recording';

/** Runs a recording on a clock whose timers fire at once. */
async function simulateRecording({ levelDecibels = -30, stopAtMs = Infinity }) {
  const controller = new AbortController();
  let elapsedMs = 0;
  let lastLevel;
  const clock = {
    setTimer(callback, delayMs) {
      elapsedMs += delayMs;
      if (elapsedMs >= stopAtMs) controller.abort();
      callback();
    },
  };
  const durationMs = await monitorRecording(clock, () => ({ durationMs: elapsedMs, levelDecibels }), {
    signal: controller.signal,
    onProgress: ({ levels }) => (lastLevel = levels.at(-1)),
  });
  return { durationMs, lastLevel };
}

test('a recording stops by itself after 5 minutes', async () => {
  expect((await simulateRecording({})).durationMs).toBe(300_000);
});

test('a recording stops when its signal aborts', async () => {
  expect((await simulateRecording({ stopAtMs: 2_000 })).durationMs).toBe(2_000);
});

test.each([
  [-Infinity, 0],
  [-30, 0.5],
  [3, 1],
])('%d dBFS shows as level %d', async (levelDecibels, expected) => {
  expect((await simulateRecording({ levelDecibels, stopAtMs: 100 })).lastLevel).toBe(expected);
});
