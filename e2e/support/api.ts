/** Arranges test data through the real API. Every user and team is new, so tests share nothing. */
import { randomUUID } from 'node:crypto';
import type { components } from '../../services/api/schema';
import { API_URL } from './servers';

export type Song = components['schemas']['Song'];
export type Team = components['schemas']['Team'];
export type User = components['schemas']['User'];
export type TestUser = User & { token: string };

export type DemoTeam = { team: Team } & Record<
  'maya' | 'daniel' | 'anna' | 'joel' | 'ruth' | 'sam',
  TestUser
>;

type Outbox = {
  emails: { to: string; subject: string; body: string }[];
  pushes: { userId: string; title: string; body: string }[];
};

export const TIME_ZONE = 'America/Chicago';

/** Returns the response whatever its status. A null `user` sends no token. */
export function sendRequest(
  user: Pick<TestUser, 'token'> | null,
  method: string,
  route: string,
  body?: object,
): Promise<Response> {
  return fetch(API_URL + route, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${user.token}` }),
    },
    body: body && JSON.stringify(body),
  });
}

/** Returns the parsed response body, and throws on an error status. */
export async function callApi<Result>(
  ...request: Parameters<typeof sendRequest>
): Promise<Result> {
  const response = await sendRequest(...request);
  const text = await response.text();
  if (!response.ok) {
    const [, method, route] = request;
    throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

export function getOutbox(): Promise<Outbox> {
  return callApi(null, 'GET', '/dev/outbox');
}

/** Returns the newest sign-in code sent to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const { emails } = await getOutbox();
  const message = emails.findLast(({ to }) => to === email);
  const code = message?.body.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error(`The outbox has no sign-in code for ${email}`);
  }
  return code;
}

export function generateEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.org`;
}

/** Signs in without a code, creating the account if `email` is new. */
export async function createSession(email: string): Promise<TestUser> {
  const { token, user } = await callApi<{ token: string; user: User }>(
    null,
    'POST',
    '/dev/sessions',
    { email },
  );
  return { ...user, token };
}

export async function createUser(
  displayName = 'Maya Okafor',
  profile: Partial<User> = {},
): Promise<TestUser> {
  const session = await createSession(generateEmail());
  const user = await callApi<User>(session, 'PATCH', '/me', {
    displayName,
    ...profile,
  });
  return { ...session, ...user };
}

export function listTeams(user: TestUser): Promise<Team[]> {
  return callApi(user, 'GET', '/teams');
}

export function createTeam(
  leader: TestUser,
  name = 'Sunday Band',
): Promise<Team> {
  return callApi(leader, 'POST', '/teams', { name, timeZone: TIME_ZONE });
}

/** Creates a user who has joined `team`. */
export async function createMember(
  team: Team,
  displayName = 'Daniel Kim',
  profile: Partial<User> = {},
): Promise<TestUser> {
  const member = await createUser(displayName, profile);
  await callApi(member, 'POST', '/teams/join', { code: team.inviteCode });
  return member;
}

export function createSong(
  user: TestUser,
  team: Team,
  fields: Partial<Song> = {},
): Promise<Song> {
  return callApi(user, 'PUT', `/songs/${randomUUID()}`, {
    teamId: team.id,
    title: 'Test Song',
    originalKey: 'G',
    tags: [],
    chartType: 'text',
    chartText: '[G]Hello [D/F#]world',
    version: 0,
    ...fields,
  });
}

/** Saves `song` with a new tempo until its version is `lastVersion`. */
export async function saveSongVersions(
  user: TestUser,
  song: Song,
  lastVersion: number,
): Promise<void> {
  for (let version = song.version; version < lastVersion; version++) {
    await callApi(user, 'PUT', `/songs/${song.id}`, {
      ...song,
      version,
      bpm: 60 + version,
    });
  }
}

/** Creates a private copy of the seeded team, with its hymns. Maya and Daniel are leaders. */
export async function createDemoTeam(): Promise<DemoTeam> {
  const { emails } = await callApi<{ emails: Record<string, string> }>(
    null,
    'POST',
    '/dev/demo-teams',
  );
  const users = Object.fromEntries(
    await Promise.all(
      Object.entries(emails).map(async ([name, email]) => [
        name,
        await createSession(email),
      ]),
    ),
  );
  const [team] = await listTeams(users.maya);
  return { team, ...users };
}
