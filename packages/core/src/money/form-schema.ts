import * as z from 'zod';
import { formatAmountInput, parseAmount } from './amounts';

const EXAMPLE_AMOUNT = 1250;

/** A form holds an amount as typed text, and an unset value as "". */
export interface AmountValues {
  amount: string;
  currency: string;
}

export function describeInvalidAmount(currency: string): string {
  return `Enter an amount, such as ${formatAmountInput(EXAMPLE_AMOUNT, currency)}`;
}

/** Parses `amount`, converts the other values with `convertValues`, and validates the result with `dataSchema`. */
export function createFormSchema<Values extends AmountValues, Data>(
  dataSchema: z.ZodType<Data>,
  convertValues: (values: Values, context: z.RefinementCtx) => object,
): z.ZodType<Data, Values> {
  return z.custom<Values>().transform((values, context) => {
    const amount = parseAmount(values.amount, values.currency);
    if (amount === undefined)
      context.addIssue({ code: 'custom', path: ['amount'], message: describeInvalidAmount(values.currency) });
    const result = dataSchema.safeParse({ ...convertValues(values, context), amount });
    if (result.success) return result.data;
    // An issue inside a list or a map is shown beside the field that holds it.
    for (const { path, message } of result.error.issues)
      context.addIssue({ code: 'custom', path: path.slice(0, 1), message });
    return z.NEVER;
  });
}
