import { suggestDates, type SuggestedDates } from './suggest-dates';
import { suggestTitle } from './suggest-title';
import { type SuggestedTotal, suggestTotal } from './suggest-total';

export { suggestTitleFromFileName } from './suggest-title';

/** About four pages. What matters is near the start, and the time spent stays bounded. */
const MAX_EXAMINED_LENGTH = 12_000;
const MAX_LINE_LENGTH = 300;

export interface Suggestions extends SuggestedDates, Partial<SuggestedTotal> {
  title?: string;
}

/** `isMonthFirst` is the member's own order of day and month, for a date such as 03/04/2027. */
export async function suggestDetails(text: string, options: { isMonthFirst: boolean }): Promise<Suggestions> {
  const lines = text
    .slice(0, MAX_EXAMINED_LENGTH)
    .split('\n')
    .map((line) => line.replace(/\s+/g, ' ').trim().slice(0, MAX_LINE_LENGTH))
    .filter(Boolean);
  if (lines.length === 0) return {};
  return { title: suggestTitle(lines), ...suggestTotal(lines), ...(await suggestDates(lines, options.isMonthFirst)) };
}
