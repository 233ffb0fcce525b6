import type { User } from '../../model/types';
import { openTab, pressButton } from './controls';
import { renderApp, type RenderedApp } from './renderApp';
import type { TestTeam } from './TestTeam';

export async function renderSongDetail(
  team: TestTeam,
  title: string,
  user: User = team.leader,
): Promise<RenderedApp> {
  const app = await renderApp(team, user);
  await openTab('Library');
  await pressButton(new RegExp(`^${title}`));
  return app;
}

export async function renderSongEditor(
  team: TestTeam,
  title: string,
): Promise<RenderedApp> {
  const app = await renderSongDetail(team, title);
  await pressButton('Edit');
  return app;
}

export async function renderNewSongEditor(
  team: TestTeam,
): Promise<RenderedApp> {
  const app = await renderApp(team, team.leader);
  await openTab('Library');
  await pressButton('+ Song');
  await pressButton(/Type or paste/);
  return app;
}
