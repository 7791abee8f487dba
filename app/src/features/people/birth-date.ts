/** The family tree can also store a birth date as `YYYY` or `YYYY-MM`. */
export function isFullDate(date: string): boolean {
  return date.length === 'YYYY-MM-DD'.length;
}
