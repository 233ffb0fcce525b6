import type { AxiosAdapter } from 'axios';
import { ApiClient } from '../../../services/api/ApiClient';

function createClient(status: number, data: unknown) {
  const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>(
    async config => ({ status, statusText: '', data, headers: {}, config }),
  );
  const options = {
    apiUrl: 'https://api.example.org',
    adapter,
    onReachability: jest.fn(),
    onSessionExpired: jest.fn(),
  };
  const api = new ApiClient(options);
  api.startSession('secret');
  return { api, ...options };
}

const REQUEST = { url: '/me', expectedProperty: 'email' };

it('sends the Bearer token with a 10 s timeout', async () => {
  const { api, adapter } = createClient(200, { email: 'maya@example.org' });

  await api.request(REQUEST);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    headers: { Authorization: 'Bearer secret' },
    timeout: 10_000,
  });
});

it('rejects with the code, message and fields of an API error', async () => {
  const body = {
    code: 'validation_failed',
    message: 'Check the name.',
    fields: { name: ['Too short.'] },
  };
  const { api } = createClient(400, body);

  await expect(api.request(REQUEST)).rejects.toMatchObject(body);
});

it.each([
  [200, { loginUrl: 'https://portal.example.org' }],
  [204, ''],
  [401, { error: 'not_authenticated' }],
  [502, 'Bad Gateway'],
])('counts a foreign %i response as offline', async (status, data) => {
  const { api, onReachability, onSessionExpired } = createClient(status, data);

  await expect(api.request(REQUEST)).rejects.toMatchObject({ code: 'offline' });

  expect(onReachability).toHaveBeenCalledWith(false);
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('discards the response to a request of the previous session', async () => {
  const body = { code: 'not_authenticated', message: 'Sign in again.' };
  const { api, onSessionExpired } = createClient(401, body);

  const response = api.request(REQUEST);
  api.startSession('next-user');

  await expect(response).rejects.toMatchObject({ code: 'session_changed' });
  expect(onSessionExpired).not.toHaveBeenCalled();
});
