import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { addLocalDays, getLocalDate, toInstant } from '../../model/dates';
import type { Service, SetlistItem } from '../../model/types';
import { callApi, TIME_ZONE, type Song, type Team, type TestUser } from './api';
import { getButton } from './controls';

/** Returns the team's date `dayCount` days from today, as "yyyy-MM-dd". */
export function getDateInDays(dayCount: number): string {
  return addLocalDays(getLocalDate(Date.now(), TIME_ZONE), dayCount);
}

/** Returns the instant of `localTime` in the team's zone, `dayCount` days from today. */
export function getStartInDays(dayCount: number, localTime = '10:00'): string {
  return toInstant(getDateInDays(dayCount), localTime, TIME_ZONE);
}

export function buildItem(
  song: Pick<Song, 'id' | 'originalKey'>,
  fields: Partial<SetlistItem> = {},
): Partial<SetlistItem> {
  return {
    id: randomUUID(),
    songId: song.id,
    key: song.originalKey,
    notes: null,
    assignments: [],
    ...fields,
  };
}

type ServiceInput = Partial<Omit<Service, 'items'>> & {
  items?: Partial<SetlistItem>[];
};

export function saveService(
  leader: TestUser,
  service: ServiceInput,
): Promise<Service> {
  return callApi(leader, 'PUT', `/services/${service.id}`, service);
}

/** Creates a draft "Sunday Morning" in three days, unless `fields` say otherwise. */
export function createService(
  leader: TestUser,
  team: Team,
  fields: ServiceInput = {},
): Promise<Service> {
  return saveService(leader, {
    id: randomUUID(),
    teamId: team.id,
    title: 'Sunday Morning',
    startsAt: getStartInDays(3),
    notes: null,
    items: [],
    version: 0,
    ...fields,
  });
}

export function publishService(
  leader: TestUser,
  { id, version }: Service,
): Promise<Service> {
  return callApi(leader, 'POST', `/services/${id}/publish`, { version });
}

export async function listServices(
  user: TestUser,
  team: Team,
): Promise<Service[]> {
  const { services } = await callApi<{ services: Service[] }>(
    user,
    'GET',
    `/teams/${team.id}/sync`,
  );
  return services;
}

/** Opens the first service on Home whose title contains `title`. */
export async function openService(
  page: Page,
  title = 'Sunday Morning',
): Promise<void> {
  await page.getByRole('button', { name: title }).first().click();
  await expect(getButton(page, 'Share setlist')).toBeVisible();
}

/** Finds the setlist rows, whose names read "1. Title, key G, ...". */
export function getSetlistRows(page: Page, title = ''): Locator {
  return page.getByRole('button', { name: new RegExp(`^\\d+\\. ${title}`) });
}

export function openSetlistRow(page: Page, title: string): Promise<void> {
  return getSetlistRows(page, title).first().click();
}

export async function expectSetlistOrder(
  page: Page,
  titles: string[],
): Promise<void> {
  const rows = getSetlistRows(page);
  await expect(rows).toHaveCount(titles.length);
  for (const [index, title] of titles.entries()) {
    await expect(rows.nth(index)).toHaveAccessibleName(
      new RegExp(`^${index + 1}\\. ${title},`),
    );
  }
}

export async function chooseRowAction(
  page: Page,
  title: string,
  action: string,
): Promise<void> {
  await getButton(page, `Options for ${title}`).click();
  await getButton(page, new RegExp(`^${action}`))
    .last()
    .click();
}

/** Checks `displayName` for `roleLabel` in the open Assign sheet. */
export async function assignRole(
  page: Page,
  roleLabel: string,
  displayName: string,
): Promise<void> {
  await page.getByRole('radio', { name: new RegExp(`^${roleLabel}`) }).click();
  await page.getByRole('checkbox', { name: displayName }).click();
}

/** Sets the date or time field `label` to "yyyy-MM-dd" or "HH:mm". */
export async function pickDateTime(
  page: Page,
  label: string,
  value: string,
): Promise<void> {
  await getButton(page, new RegExp(`^${label}, `)).click();
  const picker = page.getByRole('dialog', { name: `${label} picker` });
  await picker.getByLabel(label).fill(value);
  await getButton(picker, 'Done').click();
}

export function createAwayPeriod(
  user: TestUser,
  team: Team,
  startDate: string,
  endDate: string,
): Promise<unknown> {
  return callApi(user, 'PUT', `/away-periods/${randomUUID()}`, {
    teamId: team.id,
    startDate,
    endDate,
    version: 0,
  });
}
