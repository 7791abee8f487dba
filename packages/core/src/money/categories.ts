/** The keys are stored in expenses. */
export const CATEGORY_LABELS = {
  groceries: 'Groceries',
  dining: 'Eating out',
  home: 'Home',
  bills: 'Bills',
  transport: 'Transport',
  travel: 'Holidays',
  health: 'Health',
  children: 'Children and school',
  leisure: 'Leisure',
  gifts: 'Gifts',
  shopping: 'Shopping',
  other: 'Other',
} as const;

export type Category = keyof typeof CATEGORY_LABELS;

export const CATEGORIES = Object.keys(CATEGORY_LABELS) as Category[];

/** A category that only a newer app knows counts as "other". */
export function toCategory(storedValue: string): Category {
  return CATEGORIES.find((category) => category === storedValue) ?? 'other';
}
