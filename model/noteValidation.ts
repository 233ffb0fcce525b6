import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;

export const noteTextSchema = z
  .string()
  .trim()
  .min(1, 'Write a note first.')
  .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`);
