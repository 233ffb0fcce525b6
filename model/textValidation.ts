import { z } from 'zod';

/** Trims before it counts, as the server does. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}
