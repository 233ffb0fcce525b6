import type { Schemas, User } from '../../model/types';
import type { ApiClient } from './ApiClient';

export type ProfileFields = Schemas['UpdateProfileRequest'];

export function requestCode(api: ApiClient, email: string): Promise<void> {
  const data: Schemas['SendCodeRequest'] = { email };
  return api.request({ method: 'POST', url: '/auth/request', data });
}

export function verifyCode(
  api: ApiClient,
  data: Schemas['VerifyCodeRequest'],
): Promise<Schemas['Session']> {
  return api.request({
    method: 'POST',
    url: '/auth/verify',
    data,
    expectedProperty: 'token',
  });
}

export async function refreshToken(api: ApiClient): Promise<string> {
  const { token } = await api.request<Schemas['Session']>({
    method: 'POST',
    url: '/auth/refresh',
    expectedProperty: 'token',
  });
  return token;
}

export function revokeToken(api: ApiClient): Promise<void> {
  return api.request({ method: 'POST', url: '/auth/sign-out' });
}

export function getUser(api: ApiClient): Promise<User> {
  return api.request({ url: '/me', expectedProperty: 'email' });
}

export function updateUser(api: ApiClient, data: ProfileFields): Promise<User> {
  return api.request({
    method: 'PATCH',
    url: '/me',
    data,
    expectedProperty: 'email',
  });
}

export function deleteUser(api: ApiClient): Promise<void> {
  return api.request({ method: 'DELETE', url: '/me' });
}

export function registerDeviceToken(
  api: ApiClient,
  data: Schemas['DeviceTokenRequest'],
): Promise<void> {
  return api.request({ method: 'PUT', url: '/me/device-token', data });
}

const CALENDAR_FEED_PATH = '/me/calendar-feed';

export function getCalendarFeed(
  api: ApiClient,
): Promise<Schemas['CalendarFeed']> {
  return api.request({ url: CALENDAR_FEED_PATH, expectedProperty: 'url' });
}

export function createCalendarFeed(
  api: ApiClient,
): Promise<Schemas['CalendarFeed']> {
  return api.request({
    method: 'POST',
    url: CALENDAR_FEED_PATH,
    expectedProperty: 'url',
  });
}

export function deleteCalendarFeed(api: ApiClient): Promise<void> {
  return api.request({ method: 'DELETE', url: CALENDAR_FEED_PATH });
}
