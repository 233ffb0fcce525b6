import type {
  ClientMessage,
  ServerMessage,
} from '../../services/api/socketMessages';
import type { FakeDatabase } from './FakeDatabase';
import type { FakeSocket } from './FakeSocket';

/** The server side of the sockets. It signals a change only when a test asks. */
export class FakeSocketHub {
  private readonly sockets = new Set<FakeSocket>();

  constructor(private readonly db: FakeDatabase) {}

  handleMessage(socket: FakeSocket, message: ClientMessage): void {
    if (message.type === 'authenticate') {
      this.authenticate(socket, message.token);
    } else if (message.type === 'ping') {
      socket.deliver({ type: 'pong' });
    }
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
  }

  closeAll(): void {
    [...this.sockets].forEach(socket => socket.close());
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
