import axios from 'axios';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { ApiClient } from '../../../services/api/ApiClient';

let portal: Server;
let requestedPaths: string[];

/** Starts a portal that redirects every request to its login page, and a client behind it. */
async function createClient(redirectStatus: number) {
  requestedPaths = [];
  portal = createServer(({ url = '' }, response) => {
    requestedPaths.push(url);
    if (url === '/login') {
      response.writeHead(200, { 'Content-Type': 'text/html' });
      response.end('<html>Accept the Wi-Fi terms</html>');
    } else {
      response.writeHead(redirectStatus, { Location: '/login' }).end();
    }
  });
  await once(portal.listen(0, '127.0.0.1'), 'listening');
  const options = {
    apiUrl: `http://127.0.0.1:${(portal.address() as AddressInfo).port}`,
    // Like the phone's HTTP stack, fetch follows a redirect before the app sees it.
    adapter: axios.getAdapter('fetch'),
    onReachability: jest.fn(),
    onSessionExpired: jest.fn(),
  };
  const api = new ApiClient(options);
  api.startSession('secret');
  return { api, ...options };
}

afterEach(() => {
  portal.closeAllConnections();
  portal.close();
});

describe.each([302, 307])('a followed %i redirect', redirectStatus => {
  it.each([
    { method: 'GET', url: '/me', expectedProperty: 'email' },
    { method: 'PUT', url: '/songs/1', data: {}, expectedProperty: 'version' },
    { method: 'DELETE', url: '/songs/1' },
  ])('counts as offline for $method', async request => {
    const { api, onReachability } = await createClient(redirectStatus);

    await expect(api.request(request)).rejects.toMatchObject({
      code: 'offline',
    });

    expect(requestedPaths).toEqual([request.url, '/login']);
    expect(onReachability.mock.calls).toEqual([[false]]);
  });
});
