export type FieldErrors = Record<string, string[]>;

/** An error whose `message` is fit to show to the user. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}

const LOCAL_ERROR_MESSAGES = {
  offline: 'This needs a connection. Check your network and try again.',
  storage_failed:
    'Couldn’t save on this device. Free up some space and try again.',
  session_changed: 'You’re no longer signed in to this team.',
  not_found: 'This was deleted.',
  unsent_edits:
    'Your latest changes haven’t been saved to the team yet. Sort those out first.',
  already_resolved: 'This has already been sorted out.',
  unexpected: 'Something went wrong. Try again.',
};

export function createLocalError(
  code: keyof typeof LOCAL_ERROR_MESSAGES,
): AppError {
  return new AppError(code, LOCAL_ERROR_MESSAGES[code]);
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) {
    return error;
  }
  return Object.assign(createLocalError('unexpected'), { cause: error });
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}
