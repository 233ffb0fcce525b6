import { expect, type Page } from '@playwright/test';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import type { DeviceSeed } from '../../dev/preview/deviceSeed';
import { CacheStorage } from '../../services/sync/CacheStorage';
import { putRow } from '../../services/sync/tables';
import { TOKEN_KEY } from '../../store/session/thunks';
import { getSignInCode, listTeams, type TestUser } from './api';

/** Returns what the app stores after `testUser` signs in, before its first sync. */
async function createDeviceSeed(testUser?: TestUser): Promise<DeviceSeed> {
  const storage = new FakeStorage();
  const cache = new CacheStorage(storage);
  const keychainSecrets: Record<string, string> = {};
  // captureScreen switches the theme through the system color scheme.
  await cache.writeDevice({
    userId: testUser?.id ?? null,
    themeName: 'system',
  });
  if (testUser) {
    const { token, ...user } = testUser;
    const teams = await listTeams(testUser);
    keychainSecrets[TOKEN_KEY] = token;
    await cache.writeAccount({
      user,
      activeTeamId: teams[0]?.id ?? null,
      settings: {},
    });
    for (const team of teams) {
      await cache.writeChanges(user.id, team.id, [
        putRow('teams', team.id, team),
      ]);
    }
  }
  return {
    storageEntries: Object.fromEntries(storage.entries),
    keychainSecrets,
  };
}

export async function seedDevice(page: Page, user?: TestUser): Promise<void> {
  await page.addInitScript(
    seed => {
      window.deviceSeed = seed;
    },
    await createDeviceSeed(user),
  );
}

/** Signs in through the screens, with the emailed code. */
export async function signIn(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeInput = page.getByLabel('6-digit code');
  await expect(codeInput).toBeVisible();
  await codeInput.fill(await getSignInCode(email));
  await expect(codeInput).toBeHidden();
}
