import { AppError, type FieldErrors } from '../../model/errors';

export interface ErrorBody {
  code: string;
  message: string;
  fields?: FieldErrors;
  serverRecord?: unknown;
}

export function isErrorBody(body: unknown): body is ErrorBody {
  const { code, message } = (body ?? {}) as Partial<ErrorBody>;
  return typeof code === 'string' && typeof message === 'string';
}

/** An error response of the API itself. */
export class ApiError extends AppError {
  /** The server's copy of the record, when `code` is `version_conflict`. */
  readonly serverRecord: unknown;

  constructor(
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.code, body.message, body.fields);
    this.serverRecord = body.serverRecord;
  }
}

/** Returns whether the API would answer a repeat of the request with `error` too. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    ![401, 429].includes(error.status)
  );
}
