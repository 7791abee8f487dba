/** Bounds each step of a call to an outside service, so that a batch of jobs ends well within its lease. */
export const SERVICE_TIMEOUT_MS = 15_000;
