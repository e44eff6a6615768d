import {z} from 'zod';

export function createRangeSchema(range: {min: number; max: number}): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}

/** An array that drops its invalid and null items and keeps the others. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item | null>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform(items => items.filter(item => item !== null));
}
