import type { User } from '../../model/types';
import { createAccountRoutes } from './accountRoutes';
import { createAwayRoutes } from './awayRoutes';
import { FakeDatabase } from './FakeDatabase';
import { FakeSocketHub } from './FakeSocketHub';
import {
  type FakeRequest,
  type FakeResponse,
  HttpError,
  type Routes,
} from './http';
import { createNoteRoutes } from './noteRoutes';
import { createPdfRoutes } from './pdfRoutes';
import { createServiceRoutes } from './serviceRoutes';
import { createSongRoutes } from './songRoutes';
import { createSyncRoutes } from './syncRoutes';
import { createTeamRoutes } from './teamRoutes';

const PUBLIC_PATHS = ['/auth/request', '/auth/verify'];

/** An in-memory API with the real routes and versioning, and no validation. */
export class FakeServer {
  readonly db = new FakeDatabase();
  readonly sockets = new FakeSocketHub(this.db);
  private readonly routes: Routes = {
    ...createAccountRoutes(this.db),
    ...createTeamRoutes(this.db),
    ...createSyncRoutes(this.db),
    ...createSongRoutes(this.db),
    ...createPdfRoutes(this.db),
    ...createAwayRoutes(this.db),
    ...createNoteRoutes(this.db),
    ...createServiceRoutes(this.db),
  };
  private readonly receipts = new Map<
    string,
    { requestJson: string; response: FakeResponse }
  >();

  handleRequest(request: FakeRequest): FakeResponse {
    try {
      const user = this.authenticate(request);
      return request.idempotencyKey
        ? this.routeOnce(request.idempotencyKey, request, user)
        : this.route(request, user);
    } catch (error) {
      if (error instanceof HttpError) {
        return error.response;
      }
      throw error;
    }
  }

  private authenticate({ path, token = '' }: FakeRequest): User {
    const user = this.db.users.get(this.db.userIdsByToken.get(token) ?? '');
    if (!user && !PUBLIC_PATHS.includes(path)) {
      throw new HttpError(401, 'not_authenticated', 'Sign in again.');
    }
    return user as User;
  }

  private routeOnce(
    idempotencyKey: string,
    request: FakeRequest,
    user: User,
  ): FakeResponse {
    const requestJson = JSON.stringify([request.query, request.body]);
    const receipt = this.receipts.get(idempotencyKey) ?? {
      requestJson,
      response: this.route(request, user),
    };
    if (receipt.requestJson !== requestJson) {
      throw new HttpError(422, 'idempotency_key_reused', 'Try that again.');
    }
    this.receipts.set(idempotencyKey, receipt);
    return receipt.response;
  }

  private route(request: FakeRequest, user: User): FakeResponse {
    const { method, path, query, body, token = '' } = request;
    for (const [pattern, handler] of Object.entries(this.routes)) {
      const match = `${method} ${path}`.match(
        `^${pattern.replaceAll(':id', '([^/]+)')}$`,
      );
      if (match) {
        const ids = match.slice(1);
        const result = handler({
          user,
          ids,
          query,
          body: body as never,
          token,
        });
        return { status: result === undefined ? 204 : 200, body: result ?? '' };
      }
    }
    throw new Error(`FakeServer has no route for ${method} ${path}`);
  }
}
