import * as z from 'zod';
import { daySchema } from '../days';

/** The range bounds the number of bills that one repeating expense produces. */
export const moneyDaySchema = daySchema.refine(
  (day) => day >= '1990' && day < '2200',
  'Choose a date between 1990 and 2199',
);

export const notesSchema = z.string().trim().max(5_000, 'Use at most 5,000 characters').default('');
