import type {
  ClientMessage,
  ServerMessage,
} from '../../services/api/socketMessages';
import type { Socket } from '../../services/sync/LiveSocket';
import type { FakeServer } from './FakeServer';

/** One device's socket to a FakeServer. Delivery is asynchronous. */
export class FakeSocket implements Socket {
  onopen: Socket['onopen'] = null;
  onmessage: Socket['onmessage'] = null;
  onclose: Socket['onclose'] = null;
  userId: string | undefined;
  /** The service that the device watches. */
  serviceId: string | undefined;

  constructor(
    private readonly server: FakeServer,
    private readonly isReachable: () => boolean,
  ) {
    Promise.resolve().then(() =>
      isReachable() ? this.onopen?.() : this.close(),
    );
  }

  send(data: string): void {
    if (this.isReachable()) {
      const message: ClientMessage = JSON.parse(data);
      this.server.sockets.handleMessage(this, message);
    }
  }

  deliver(message: ServerMessage): void {
    if (this.isReachable()) {
      const data = JSON.stringify(message);
      Promise.resolve().then(() => this.onmessage?.({ data }));
    }
  }

  close(): void {
    this.server.sockets.remove(this);
    this.onclose?.();
  }
}
