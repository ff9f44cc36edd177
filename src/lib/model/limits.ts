const KB = 1024;
const MB = 1024 * KB;

/** Past any of these the app refuses, with a message that names the limit. */
export const LIMITS = {
  gridCells: 25_000_000,
  frameBytes: 8 * MB,
  missionSteps: 2_000,
  payloadBytes: 64 * KB,
  payloadDepth: 32,
  waypointFileBytes: 512 * KB,
  importBytes: 10 * MB,
  backupEntryBytes: 64 * MB,
} as const;
