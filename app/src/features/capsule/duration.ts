/** For example "4:05". */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.round(durationMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
