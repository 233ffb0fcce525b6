import type { Notification } from '../../model/types';

export type ClientMessage =
  { type: 'authenticate'; token: string } | { type: 'ping' };

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'sync'; teamId: string }
  | { type: 'notification'; notification: Notification };

export function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/socket`;
}
