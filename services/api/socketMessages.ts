import type {
  LivePosition,
  Notification,
  SetPosition,
} from '../../model/types';

/** `isOwn` is true on the device that leads. */
export type ReportedPosition = LivePosition & { isOwn: boolean };

export type ClientMessage =
  | { type: 'authenticate'; token: string }
  | { type: 'ping' }
  | { type: 'watch'; serviceId: string }
  | { type: 'unwatch' }
  | ({ type: 'lead'; serviceId: string; isResume?: boolean } & SetPosition)
  | { type: 'stopLeading' };

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  | { type: 'sync'; teamId: string }
  | { type: 'notification'; notification: Notification }
  | { type: 'live'; serviceId: string; position: ReportedPosition | null }
  | { type: 'error'; request: 'watch' | 'lead'; code: string; message: string };

export function getSocketUrl(apiUrl: string): string {
  return `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/socket`;
}
