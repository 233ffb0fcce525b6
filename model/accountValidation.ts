import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_CODE_LENGTH = 8;
export const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 60;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('Enter an email address like name@example.org.'));

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const teamNameSchema = z
  .string()
  .trim()
  .min(2, 'Use at least 2 characters.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const inviteCodeSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, '').toUpperCase())
  .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} characters.`);

export const DELETION_CONFIRMATION = 'DELETE';

export const deletionConfirmationSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(
    text => text === DELETION_CONFIRMATION,
    `Type the word ${DELETION_CONFIRMATION} to continue.`,
  );
