import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../support/controls';
import { actAndFlush } from '../../support/renderApp';
import {
  addSetlist,
  chooseRowAction,
  getRowTitles,
  renderServiceDetail,
} from '../../support/serviceScreens';
import { TestTeam } from '../../support/TestTeam';

const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };
const PHONE_LANDSCAPE = { width: 932, height: 430 };

let team: TestTeam;

function resizeWindow(size: { width: number; height: number }) {
  return actAndFlush(() =>
    Dimensions.set({ window: { ...size, scale: 2, fontScale: 1 } }),
  );
}

function queryChartTitle(title: string) {
  return screen.queryByRole('heading', { name: title });
}

beforeEach(async () => {
  team = new TestTeam();
  addSetlist(team, ['Dawn', 'Noon']);
  await resizeWindow(TABLET_LANDSCAPE);
});

it('shows the first chart beside the setlist in landscape', async () => {
  await renderServiceDetail(team, team.member);

  expect(getRowTitles()).toEqual(['1. Dawn', '2. Noon']);
  expect(queryChartTitle('Dawn')).toBeVisible();
});

it('marks the row whose chart is open', async () => {
  await renderServiceDetail(team, team.member);

  await pressButton(/^2\. Noon/);

  expect(screen.getByRole('button', { name: /^2\. Noon/ })).toBeSelected();
  expect(queryChartTitle('Noon')).toBeVisible();
});

it('keeps the open chart when the setlist is reordered', async () => {
  await renderServiceDetail(team, team.leader);

  await chooseRowAction('Noon', 'Move up');

  expect(queryChartTitle('Dawn')).toBeVisible();
});

it('keeps an opened chart on rotation to portrait', async () => {
  await renderServiceDetail(team, team.member);
  await pressButton(/^2\. Noon/);

  await resizeWindow(TABLET_PORTRAIT);

  expect(queryChartTitle('Noon')).toBeVisible();
  expect(getRowTitles()).toEqual([]);
});

it('keeps the setlist on rotation when the chart was never used', async () => {
  await renderServiceDetail(team, team.leader);

  await resizeWindow(TABLET_PORTRAIT);

  expect(getRowTitles()).toEqual(['1. Dawn', '2. Noon']);
  expect(queryChartTitle('Dawn')).toBeNull();
});

it('leaves full screen with Back', async () => {
  await renderServiceDetail(team, team.member);
  await pressButton('Full screen');

  await pressButton('Back');

  expect(getRowTitles()).toEqual(['1. Dawn', '2. Noon']);
});

it('shows one pane on a phone in landscape', async () => {
  await resizeWindow(PHONE_LANDSCAPE);

  await renderServiceDetail(team, team.member);

  expect(queryChartTitle('Dawn')).toBeNull();
});

it('keeps a chart that was scrolled with the pedal on rotation', async () => {
  const { device } = await renderServiceDetail(team, team.member);
  await actAndFlush(() => device.pedal.press('back'));

  await resizeWindow(TABLET_PORTRAIT);

  expect(queryChartTitle('Dawn')).toBeVisible();
});
