import { createTextSchema } from './textValidation';

export const MAX_NOTE_LENGTH = 500;

export const noteTextSchema = createTextSchema(MAX_NOTE_LENGTH).min(
  1,
  'Write a note first.',
);
