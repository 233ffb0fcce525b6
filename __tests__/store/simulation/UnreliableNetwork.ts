import type { Fault } from '../../../dev/fakeServer';
import type { FakeResponse } from '../../../dev/fakeServer/http';

interface Exchange {
  deliver(): FakeResponse;
  resolve(response: FakeResponse): void;
  reject(error: Error): void;
  /** Set once the server has handled the request. */
  response?: FakeResponse;
}

/** Holds every request and response until the schedule moves or drops it. */
export class UnreliableNetwork {
  private exchanges: Exchange[] = [];

  get isIdle(): boolean {
    return this.exchanges.length === 0;
  }

  readonly fault: Fault = (_request, deliver) =>
    new Promise((resolve, reject) => {
      this.exchanges.push({ deliver, resolve, reject });
    });

  /** Moves one request to the server, or one response to its device. */
  advance(choice: number): void {
    const exchange = this.pick(choice);
    if (exchange?.response) {
      this.remove(exchange);
      exchange.resolve(exchange.response);
    } else if (exchange) {
      exchange.response = exchange.deliver();
    }
  }

  /** Loses one request, or its response if the server has handled it. */
  drop(choice: number): void {
    const exchange = this.pick(choice);
    if (exchange) {
      this.remove(exchange);
      exchange.reject(new Error('Network Error'));
    }
  }

  /** Answers one request with a 500, whether or not the server has applied it. */
  fail(choice: number): void {
    const exchange = this.pick(choice);
    if (exchange) {
      const body = { code: 'server_error', message: 'Try again.' };
      exchange.response = { status: 500, body };
    }
  }

  /** Times out on the device, while the request can still reach the server. */
  timeOut(choice: number): void {
    this.pick(choice)?.reject(new Error('timeout of 10000ms exceeded'));
  }

  private pick(choice: number): Exchange | undefined {
    return this.exchanges[choice % this.exchanges.length];
  }

  private remove(exchange: Exchange): void {
    this.exchanges = this.exchanges.filter(other => other !== exchange);
  }
}
