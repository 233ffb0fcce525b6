import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { createLocalError } from '../../model/errors';
import { ApiError, isErrorBody } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;

export interface ApiClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  /** Called after each request with whether the API itself answered. */
  onReachability(isReachable: boolean): void;
  onSessionExpired(): void;
}

export interface ApiRequest extends AxiosRequestConfig {
  /** A property of the success body; omitted when the route answers 204. */
  expectedProperty?: string;
}

/** Distinguishes the API's responses from those of a captive portal or proxy. */
function isApiResponse(
  { status, data }: AxiosResponse<unknown>,
  expectedProperty: string | undefined,
): boolean {
  if (status >= 300) {
    return isErrorBody(data);
  }
  if (expectedProperty === undefined) {
    return status === 204;
  }
  return typeof data === 'object' && data !== null && expectedProperty in data;
}

/** Owns the app's one axios instance and the session's token. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private session: { token: string } | null = null;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      baseURL: options.apiUrl,
      adapter: options.adapter,
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    });
  }

  startSession(token: string): void {
    this.session = { token };
  }

  endSession(): void {
    this.session = null;
  }

  replaceToken(token: string): void {
    if (this.session) {
      this.session.token = token;
    }
  }

  getToken(): string | null {
    return this.session?.token ?? null;
  }

  getAuthHeaders(): Record<string, string> {
    return this.session
      ? { Authorization: `Bearer ${this.session.token}` }
      : {};
  }

  /**
   * Resolves with the response body. Rejects with an ApiError if the API
   * refused the request, and with code `offline` if the API did not answer.
   */
  async request<Body>({
    expectedProperty,
    ...config
  }: ApiRequest): Promise<Body> {
    const { session } = this;
    const headers = { ...this.getAuthHeaders(), ...config.headers };
    const response = await this.http
      .request({ ...config, headers })
      .catch(() => null);

    // A response to the previous user's request must not reach the next user.
    if (session !== this.session) {
      throw createLocalError('session_changed');
    }
    if (!response || !isApiResponse(response, expectedProperty)) {
      this.options.onReachability(false);
      throw createLocalError('offline');
    }
    this.options.onReachability(true);
    if (response.status < 300) {
      return response.data;
    }
    const error = new ApiError(response.status, response.data);
    if (session && error.code === 'not_authenticated') {
      this.options.onSessionExpired();
    }
    throw error;
  }
}
