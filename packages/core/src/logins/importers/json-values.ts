import * as z from 'zod';
import { assertRecordCount } from '../../imports/input';
import type { SourceItem, SourceProperty } from './source-item';

/** Exports write a missing value as null, as an empty string, or not at all. */
export const textSchema = z
  .union([z.string(), z.number(), z.boolean()])
  .nullish()
  .transform((value) => String(value ?? ''));

export const objectSchema = z.record(z.string(), z.unknown());

export function createListSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

/** Joins the non-empty values inside `value`, such as the parts of a postal address. */
export function flattenToText(value: unknown): string {
  if (typeof value !== 'object' || value === null) return textSchema.parse(value);
  return Object.values(value).map(flattenToText).filter(Boolean).join(', ');
}

export function listProperties(object: Record<string, unknown> | null | undefined): SourceProperty[] {
  return Object.entries(object ?? {}).map(([name, value]) => ({ name, value: flattenToText(value) }));
}

/** An item that does not match `schema` is reported, and does not block the others. */
export function createItemReaders<Item>(
  values: readonly unknown[],
  schema: z.ZodType<Item>,
  convertItem: (item: Item) => SourceItem,
): (() => SourceItem)[] {
  assertRecordCount(values.length);
  return values.map((value, index) => () => {
    const result = schema.safeParse(value);
    return result.success
      ? convertItem(result.data)
      : { title: `Item ${index + 1}`, skipReason: 'It is damaged, or in a form that this app doesn’t know.' };
  });
}
