import { formatCount, type Option } from '../../ui';

export function describeReminder(dayCount: number): string {
  return dayCount === 0 ? 'On the day' : `${formatCount(dayCount, 'day')} before`;
}

export const REMINDER_OPTIONS: Option<number>[] = [0, 1, 3, 7, 30].map((value) => ({
  value,
  label: describeReminder(value),
}));
