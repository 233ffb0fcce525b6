import type { Schemas, User } from '../../model/types';

export interface FakeRequest {
  method: string;
  path: string;
  query: Record<string, string | number | undefined>;
  body: unknown;
  token?: string;
  idempotencyKey?: string;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

/** Thrown by a route to answer with an error body. */
export class HttpError extends Error {
  readonly response: FakeResponse;

  constructor(
    status: number,
    code: Schemas['ErrorCode'],
    message: string,
    extraFields: object = {},
  ) {
    super(message);
    this.response = { status, body: { code, message, ...extraFields } };
  }
}

export function throwNotFound(): never {
  throw new HttpError(404, 'not_found', 'This was not found.');
}

export interface RouteContext<Body> {
  user: User;
  /** The values of the path's `:id` segments, in order. */
  ids: string[];
  query: FakeRequest['query'];
  body: Body;
  token: string;
}

/** Handlers by "METHOD /path/:id". Returning nothing answers 204. */
export type Routes = Record<string, (context: RouteContext<never>) => unknown>;
