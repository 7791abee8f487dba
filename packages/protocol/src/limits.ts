export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MIB = 1024 * 1024;

export const LIMITS = {
  fileBytes: 50 * MIB,
  /** One MiB of plaintext and the GCM tag. */
  chunkBytes: MIB + 16,
  chunksPerFile: 50,
  filesPerRecord: 400,
  /** The JSON of one revision, before padding. */
  contentBytes: MIB,
  requestBytes: 8 * MIB,
  anonymousRequestBytes: MIB / 4,
  activeMembers: 50,
  logEntries: 5_000,
  parentsPerRevision: 100,
  writesPerPush: 250,
  wrapsPerPush: 1_000,
  recordsPerPull: 500,
  refetchesPerPull: 100,
} as const;

export const DURATIONS = {
  inviteMs: 7 * DAY_MS,
  trashMs: 30 * DAY_MS,
  loginsUnlockMs: 5 * MINUTE_MS,
  founderInactivityMs: 90 * DAY_MS,
} as const;
