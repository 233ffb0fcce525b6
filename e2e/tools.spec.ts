import { expect, test, type Page } from './support';
import { getButton, openTab } from './support/controls';
import { createToneOptions } from './support/microphone';

test.use(createToneOptions(440));

function getLastEvent(page: Page, type: string) {
  return page.evaluate(
    eventType =>
      window.standInEvents?.findLast(event => event.type === eventType),
    type,
  );
}

async function openTuner(page: Page) {
  await page.context().grantPermissions(['microphone']);
  await openTab(page, 'Tools');
}

test('acceptance check 11: a 440 Hz tone reads A4 within 2 cents', async ({
  openApp,
  member,
}) => {
  const page = await openApp(member);

  await openTuner(page);

  await expect(page.getByText('A4', { exact: true })).toBeVisible();
  await expect(page.getByText(/^[+−]?[0-2] cents? · /)).toBeVisible();
});

test('leaving the tuner stops the microphone', async ({ openApp, member }) => {
  const page = await openApp(member);
  await openTuner(page);
  await page.getByText('In tune').waitFor();

  await openTab(page, 'Library');

  await expect
    .poll(() => getLastEvent(page, 'microphone'))
    .toMatchObject({ isRecording: false });
});

test('a denied microphone is explained, with Open Settings', async ({
  openApp,
  member,
}) => {
  const page = await openApp(member);

  await openTab(page, 'Tools');
  await getButton(page, 'Open Settings').click();

  await expect(page.getByText("The tuner can't hear you")).toBeVisible();
  expect(await getLastEvent(page, 'openSettings')).toBeDefined();
});

test('the metronome plays and counts until it is stopped', async ({
  openApp,
  member,
}) => {
  const page = await openApp(member);
  await openTab(page, 'Tools');
  await openTab(page, 'Metronome');

  await getButton(page, 'Start').click();
  await page.getByRole('img', { name: /Beat [2-4] of 4/ }).waitFor();
  expect(await getLastEvent(page, 'playback')).toMatchObject({
    isPlaying: true,
  });
  await getButton(page, 'Stop').click();

  await expect
    .poll(() => getLastEvent(page, 'playback'))
    .toMatchObject({ isPlaying: false });
});
