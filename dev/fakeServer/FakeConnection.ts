import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';
import type { DownloadRequest } from '../../services/device/fileTypes';
import type { FakeServer } from './FakeServer';
import { FakeSocket } from './FakeSocket';
import type { FakeRequest, FakeResponse } from './http';

/** Replaces the delivery of a request; `deliver` passes it to the server. */
export type Fault = (
  request: FakeRequest,
  deliver: () => FakeResponse,
) => FakeResponse | Promise<FakeResponse>;

const parseToken = (header: unknown): string =>
  String(header).replace('Bearer ', '');

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) {
    return { fileKey: data.get('fileKey') };
  }
  return typeof data === 'string' ? JSON.parse(data) : data;
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const { method = 'get', url = '', params = {}, data, headers } = config;
  return {
    method: method.toUpperCase(),
    path: url,
    query: params,
    body: parseBody(data),
    token: parseToken(headers.get('Authorization')),
    idempotencyKey: headers.get('Idempotency-Key')?.toString(),
  };
}

function getContentType(body: unknown): string {
  if (typeof body !== 'string') {
    return 'application/json';
  }
  return body.startsWith('<') ? 'text/html' : 'text/csv';
}

const serializeBody = (body: unknown): string =>
  typeof body === 'string' ? body : JSON.stringify(body);

/** One device's transports to a FakeServer: axios, the socket and downloads. */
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
    const headers = { 'content-type': getContentType(body) };
    return {
      status,
      statusText: '',
      data: serializeBody(body),
      headers,
      config,
    };
  };

  readonly createSocket = (): FakeSocket =>
    new FakeSocket(this.server, () => this.network.isConnected);

  readonly respondToDownload = async ({
    url,
    headers,
  }: DownloadRequest): Promise<
    Uint8Array | { status: number; body: string }
  > => {
    const { pathname, searchParams } = new URL(url);
    const { status, body } = await this.send({
      method: 'GET',
      path: pathname,
      query: Object.fromEntries(searchParams),
      body: undefined,
      token: parseToken(headers.Authorization),
    });
    return body instanceof Uint8Array
      ? body
      : { status, body: serializeBody(body) };
  };

  private async send(request: FakeRequest): Promise<FakeResponse> {
    this.requestLog.push(`${request.method} ${request.path}`);
    if (!this.network.isConnected) {
      throw new Error('Network Error');
    }
    const deliver = (): FakeResponse => this.server.handleRequest(request);
    return this.fault ? this.fault(request, deliver) : deliver();
  }
}
