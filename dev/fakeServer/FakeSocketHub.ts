import type { LivePosition } from '../../model/types';
import type {
  ClientMessage,
  ServerMessage,
} from '../../services/api/socketMessages';
import type { FakeDatabase } from './FakeDatabase';
import type { FakeSocket } from './FakeSocket';

/** The server side of the sockets. It signals a change only when a test asks. */
export class FakeSocketHub {
  readonly livePositions = new Map<string, LivePosition | null>();
  private readonly leaderSockets = new Map<string, FakeSocket | undefined>();
  private readonly sockets = new Set<FakeSocket>();

  constructor(private readonly db: FakeDatabase) {}

  handleMessage(socket: FakeSocket, message: ClientMessage): void {
    switch (message.type) {
      case 'authenticate':
        return this.authenticate(socket, message.token);
      case 'ping':
        return socket.deliver({ type: 'pong' });
      case 'watch':
        return this.watch(socket, message.serviceId);
      case 'unwatch':
        this.stopLeading(socket);
        socket.serviceId = undefined;
        return;
      case 'lead': {
        const { type, serviceId, isResume, ...position } = message;
        if (!isResume || !this.livePositions.get(serviceId)) {
          const leaderId = socket.userId ?? '';
          this.setLivePosition(serviceId, { ...position, leaderId }, socket);
        }
        return;
      }
      case 'stopLeading':
        return this.stopLeading(socket);
    }
  }

  setLivePosition(
    serviceId: string,
    position: LivePosition | null,
    sender?: FakeSocket,
  ): void {
    this.livePositions.set(serviceId, position);
    this.leaderSockets.set(serviceId, sender);
    [...this.sockets]
      .filter(socket => socket.serviceId === serviceId)
      .forEach(socket => this.reportPosition(socket, serviceId));
  }

  sendToUser(userId: string, message: ServerMessage): void {
    [...this.sockets]
      .filter(socket => socket.userId === userId)
      .forEach(socket => socket.deliver(message));
  }

  sendToTeam(teamId: string, message: ServerMessage): void {
    this.db.memberships
      .filter(membership => membership.teamId === teamId)
      .forEach(({ userId }) => this.sendToUser(userId, message));
  }

  remove(socket: FakeSocket): void {
    this.sockets.delete(socket);
    this.stopLeading(socket);
  }

  closeAll(): void {
    [...this.sockets].forEach(socket => socket.close());
  }

  private reportPosition(socket: FakeSocket, serviceId: string): void {
    const position = this.livePositions.get(serviceId);
    const isOwn = this.leaderSockets.get(serviceId) === socket;
    socket.deliver({
      type: 'live',
      serviceId,
      position: position ? { ...position, isOwn } : null,
    });
  }

  private watch(socket: FakeSocket, serviceId: string): void {
    socket.serviceId = serviceId;
    if (this.livePositions.get(serviceId)) {
      this.reportPosition(socket, serviceId);
    }
  }

  private stopLeading(socket: FakeSocket): void {
    const { serviceId } = socket;
    if (serviceId && this.leaderSockets.get(serviceId) === socket) {
      this.setLivePosition(serviceId, null);
    }
  }

  private authenticate(socket: FakeSocket, token: string): void {
    socket.userId = this.db.userIdsByToken.get(token);
    if (socket.userId) {
      this.sockets.add(socket);
      socket.deliver({ type: 'ready' });
    } else {
      socket.close();
    }
  }
}
