import { screen } from '@testing-library/react-native';
import type { Service, SetlistItem, User } from '../../model/types';
import { enterText, pressButton, pressControl } from './controls';
import { buildSetlistItem } from './factories';
import { renderApp, type RenderedApp } from './renderApp';
import type { TestTeam } from './TestTeam';

/** Adds a song for each of `titles`, and a service with a row for each. */
export function addSetlist(
  team: TestTeam,
  titles: string[],
  serviceFields: Partial<Service> = {},
  itemFields: Partial<SetlistItem> = {},
): Service {
  const items = titles.map(title =>
    buildSetlistItem(team.addSong({ title }), itemFields),
  );
  return team.addService({ items, ...serviceFields });
}

/** Renders the app as `user` and opens "Sunday Morning" from Home. */
export async function renderServiceDetail(
  team: TestTeam,
  user: User,
): Promise<RenderedApp> {
  const app = await renderApp(team, user);
  await pressButton(/Sunday Morning/);
  return app;
}

/** Returns the rows on screen, each as "1. Title". */
export function getRowTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /^\d+\. / })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

export async function chooseRowAction(
  title: string,
  action: string | RegExp,
): Promise<void> {
  await pressButton(`Options for ${title}`);
  await pressButton(action);
}

export async function chooseServiceAction(
  action: string | RegExp,
): Promise<void> {
  await pressButton('More');
  await pressButton(action);
}

/** Toggles `displayName` for `roleLabel` in the open Assign sheet. */
export async function toggleRole(
  roleLabel: string,
  displayName: string,
): Promise<void> {
  await pressControl('radio', new RegExp(`^${roleLabel}`));
  await pressControl('checkbox', new RegExp(displayName));
}

/** Sets the date or time field `label` to "yyyy-MM-dd" or "HH:mm". */
export async function pickDateTime(
  label: string,
  value: string,
): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  await enterText(`${label} picker`, value);
}
