import type { Schemas } from '../../model/types';
import type { Fault } from './FakeConnection';

export const dropRequest: Fault = () => {
  throw new Error('Network Error');
};

/** The server applies the request, and the device never learns of it. */
export const dropResponse: Fault = (_request, deliver) => {
  deliver();
  throw new Error('Network Error');
};

export const neverRespond: Fault = () => new Promise(() => {});

export function respondAsCaptivePortal(status = 200): Fault {
  return () => ({ status, body: '<html>Accept the Wi-Fi terms</html>' });
}

export function respondWithError(
  status: number,
  body: Schemas['Error'],
): Fault {
  return () => ({ status, body });
}

/** Limits `fault` to requests whose "METHOD /path" matches `pattern`. */
export function limitFault(pattern: RegExp | string, fault: Fault): Fault {
  return (request, deliver) =>
    `${request.method} ${request.path}`.match(pattern)
      ? fault(request, deliver)
      : deliver();
}
