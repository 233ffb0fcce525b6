import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import {
  createDemoTeam,
  createMember,
  createTeam,
  createUser,
  type DemoTeam,
  type Team,
  type TestUser,
} from './api';
import { recordConsoleErrors } from './consoleErrors';
import { seedDevice } from './session';

type Fixtures = {
  /** Opens the app on a new device, signed in as `user` if one is given. */
  openApp: (user?: TestUser) => Promise<Page>;
  leaderAndTeam: { leader: TestUser; team: Team };
  /** A new team, "Sunday Band". */
  team: Team;
  /** Maya Okafor, the leader of `team`. */
  leader: TestUser;
  /** Daniel Kim, a member of `team`. */
  member: TestUser;
  /** A separate team with six people and a full library. */
  demo: DemoTeam;
};

export const test = base.extend<Fixtures>({
  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const errorListers: (() => string[])[] = [];

    await provide(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      errorListers.push(recordConsoleErrors(context));
      const page = await context.newPage();
      await seedDevice(page, user);
      await page.goto('/');
      return page;
    });

    const consoleErrors = errorListers.flatMap(listErrors => listErrors());
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(consoleErrors, 'console errors').toEqual([]);
  },
  page: async ({ openApp }, provide) => provide(await openApp()),
  leaderAndTeam: async ({}, provide) => {
    const leader = await createUser();
    await provide({ leader, team: await createTeam(leader) });
  },
  team: ({ leaderAndTeam }, provide) => provide(leaderAndTeam.team),
  leader: ({ leaderAndTeam }, provide) => provide(leaderAndTeam.leader),
  member: async ({ team }, provide) => provide(await createMember(team)),
  demo: async ({}, provide) => provide(await createDemoTeam()),
});
