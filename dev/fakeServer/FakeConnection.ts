import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';
import type { FakeRequest, FakeResponse } from './http';

/** Replaces the delivery of a request; `deliver` passes it to the server. */
export type Fault = (
  request: FakeRequest,
  deliver: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const { method = 'get', url = '', params = {}, data, headers } = config;
  return {
    method: method.toUpperCase(),
    path: url,
    query: params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.get('Authorization')?.toString().replace('Bearer ', ''),
    idempotencyKey: headers.get('Idempotency-Key')?.toString(),
  };
}

/** One device's transport to a FakeServer, for axios and for the socket. */
export class FakeConnection {
  /** Applies to every request while set. */
  fault: Fault | null = null;
  /** Every attempt, as "METHOD /path". */
  readonly requestLog: string[] = [];

  constructor(
    private readonly server: FakeServer,
    private readonly network: { isConnected: boolean },
  ) {}

  readonly adapter: AxiosAdapter = async config => {
    const { status, body } = await this.send(parseRequest(config));
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    return { status, statusText: '', data, headers: {}, config };
  };

  readonly createSocket = (): FakeSocket =>
    new FakeSocket(this.server, () => this.network.isConnected);

  async send(request: FakeRequest): Promise<FakeResponse> {
    this.requestLog.push(`${request.method} ${request.path}`);
    if (!this.network.isConnected) {
      throw new Error('Network Error');
    }
    const deliver = (): FakeResponse => this.server.handleRequest(request);
    return this.fault ? this.fault(request, deliver) : deliver();
  }
}
