import type { ClientMessage, ServerMessage } from '../api/socketMessages';
import { getRetryDelayMs } from './backoff';

export const PING_INTERVAL_MS = 20_000;
export const REPLY_TIMEOUT_MS = 10_000;

/** The part of WebSocket that LiveSocket uses. */
export interface Socket {
  onopen: (() => void) | null;
  onmessage: ((event: { data?: unknown }) => void) | null;
  onclose: (() => void) | null;
  send(data: string): void;
  close(): void;
}

export interface LiveSocketOptions {
  url: string;
  createSocket(url: string): Socket;
  getToken(): string | null;
  onMessage(message: ServerMessage): void;
  /** Called when a connection that the server had accepted is lost. */
  onConnectionLost(): void;
}

function parseMessage(data: unknown): ServerMessage | null {
  try {
    return JSON.parse(String(data));
  } catch {
    return null;
  }
}

/** The user's one socket. It detects a dead link and reconnects with backoff. */
export class LiveSocket {
  private socket: Socket | null = null;
  private isReady = false;
  private retryCount = 0;
  /** The next ping, reply timeout or reconnection; one is pending at a time. */
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: LiveSocketOptions) {}

  /** Connects now, unless a connection exists or nobody is signed in. */
  connect(): void {
    const token = this.options.getToken();
    if (this.socket || token === null) {
      return;
    }
    const socket = this.options.createSocket(this.options.url);
    this.socket = socket;
    socket.onopen = () => this.write({ type: 'authenticate', token });
    socket.onmessage = ({ data }) => this.receive(parseMessage(data));
    socket.onclose = () => this.reconnect();
    this.setTimer(REPLY_TIMEOUT_MS, () => this.reconnect());
  }

  disconnect(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    this.isReady = false;
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    }
  }

  /** Drops `message` unless the server has accepted the connection. */
  send(message: ClientMessage): void {
    if (this.isReady) {
      this.write(message);
    }
  }

  private write(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message));
  }

  private receive(message: ServerMessage | null): void {
    if (!message) {
      return;
    }
    if (message.type === 'ready') {
      this.isReady = true;
      this.retryCount = 0;
    }
    this.setTimer(PING_INTERVAL_MS, () => {
      this.write({ type: 'ping' });
      this.setTimer(REPLY_TIMEOUT_MS, () => this.reconnect());
    });
    this.options.onMessage(message);
  }

  private reconnect(): void {
    const wasReady = this.isReady;
    this.disconnect();
    this.setTimer(getRetryDelayMs(this.retryCount++), () => this.connect());
    if (wasReady) {
      this.options.onConnectionLost();
    }
  }

  private setTimer(delayMs: number, callback: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
