import axios, {
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import { createLocalError } from '../../model/errors';
import { ApiError, type ErrorBody, isErrorBody } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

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

interface RawResponse {
  status: number;
  data: unknown;
}

type Headers = Record<string, string>;

/** Distinguishes the API's responses from those of a captive portal or proxy. */
function isApiResponse(
  { status, data }: RawResponse,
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

  getUrl(config: AxiosRequestConfig): string {
    return this.http.getUri(config);
  }

  /**
   * Resolves with the response body. Rejects with an ApiError if the API
   * refused the request, and with code `offline` if the API did not answer.
   */
  request<Body>({ expectedProperty, ...config }: ApiRequest): Promise<Body> {
    return this.send(
      headers =>
        this.http.request({
          ...config,
          headers: { ...headers, ...config.headers },
        }),
      expectedProperty,
    );
  }

  /** Like `request`, for a route that answers with text of `contentType`. */
  async requestText(
    config: AxiosRequestConfig,
    contentType: string,
  ): Promise<string> {
    const { text } = await this.send<{ text: string }>(async headers => {
      const response = await this.http.request({ ...config, headers });
      const { status, data } = response;
      const isText = `${response.headers['content-type']}`.startsWith(
        contentType,
      );
      return { status, data: isText ? { text: data } : data };
    }, 'text');
    return text;
  }

  /** Like `request`, over any `transport`. */
  async send<Body>(
    transport: (authHeaders: Headers) => Promise<RawResponse>,
    expectedProperty: string | undefined,
  ): Promise<Body> {
    const { session } = this;
    const response = await transport(
      session ? { Authorization: `Bearer ${session.token}` } : {},
    ).catch(() => null);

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
      return response.data as Body;
    }
    const error = new ApiError(response.status, response.data as ErrorBody);
    if (session && error.code === 'not_authenticated') {
      this.options.onSessionExpired();
    }
    throw error;
  }
}
