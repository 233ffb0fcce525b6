import { expect, test } from '@playwright/test';

import { VIEWER_HTML } from '../services/device/pdf/viewerHtml';

// These tests drive the page as react-native-webview does, without the app.
const BASE_URL = 'https://pdf-viewer.invalid/';

test.use({
  hasTouch: true,
  reducedMotion: 'reduce',
  viewport: { width: 400, height: 600 },
});

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    window.viewerEvents = [];
    window.ReactNativeWebView = {
      postMessage: message => window.viewerEvents.push(JSON.parse(message)),
    };
  });
  await page.route('**', route =>
    route.fulfill({ contentType: 'text/html', body: VIEWER_HTML }),
  );
  await page.goto(BASE_URL);
});

async function createPdf(context, pageCount) {
  const source = await context.newPage();
  await source.setContent(
    '<h1 style="break-after: page">Amazing Grace</h1>'.repeat(pageCount),
  );
  const pdf = await source.pdf();
  await source.close();
  return pdf;
}

/** Dispatches on document, as Android does. */
function sendCommand(page, command) {
  return page.evaluate(
    data => document.dispatchEvent(new MessageEvent('message', { data })),
    JSON.stringify(command),
  );
}

function getEvents(page, type) {
  return page.evaluate(
    eventType => window.viewerEvents.filter(event => event.type === eventType),
    type,
  );
}

async function openPdf(page, pageCount) {
  const pdf = await createPdf(page.context(), pageCount);
  await sendCommand(page, { type: 'open', base64: pdf.toString('base64') });
  await expect(page.getByRole('img')).toHaveCount(pageCount);
}

function getScrollOffset(page) {
  return page.getByRole('main').evaluate(element => element.scrollTop);
}

async function pauseClock(page) {
  await page.clock.pauseAt(Date.now() + 3_600_000);
}

test('reports the page count', async ({ page }) => {
  await openPdf(page, 2);

  expect(await getEvents(page, 'load')).toEqual([
    { type: 'load', pageCount: 2 },
  ]);
});

test('draws the text of a page', async ({ page }) => {
  await openPdf(page, 1);

  const hasDarkPixel = await page.locator('canvas').evaluate(canvas =>
    canvas
      .getContext('2d')
      .getImageData(0, 0, canvas.width, canvas.height)
      .data.some(value => value < 100),
  );

  expect(hasDarkPixel).toBe(true);
});

test('keeps a canvas only for pages near the viewport', async ({ page }) => {
  await openPdf(page, 20);
  const pages = page.getByRole('img');
  await expect(pages.first().locator('canvas')).toBeVisible();

  await pages.last().scrollIntoViewIfNeeded();

  await expect(pages.last().locator('canvas')).toBeVisible();
  await expect(pages.first().locator('canvas')).toHaveCount(0);
});

test('a second document replaces the first', async ({ page }) => {
  await openPdf(page, 3);

  await openPdf(page, 1);

  await expect(
    page.getByRole('img', { name: 'Page 1 of 1' }).locator('canvas'),
  ).toBeVisible();
});

test('reports a file that is not a PDF as damaged', async ({ page }) => {
  await sendCommand(page, { type: 'open', base64: btoa('not a PDF') });

  await expect
    .poll(() => getEvents(page, 'error'))
    .toEqual([{ type: 'error', error: 'damaged' }]);
});

test('auto-scroll moves 210 px in 60 s at 3.5 px/s', async ({ page }) => {
  await openPdf(page, 3);
  await pauseClock(page);

  await sendCommand(page, { type: 'setAutoScrollSpeed', speed: 3.5 });
  await page.clock.runFor(60_000);

  expect(Math.abs((await getScrollOffset(page)) - 210)).toBeLessThanOrEqual(1);
});

test('auto-scroll reports the end once', async ({ page }) => {
  await openPdf(page, 2);
  await pauseClock(page);

  await sendCommand(page, { type: 'setAutoScrollSpeed', speed: 500 });
  await page.clock.runFor(3000);

  expect(await getEvents(page, 'autoScrollEnd')).toHaveLength(1);
});

test('scrollPage moves by 85% of the height', async ({ page }) => {
  await openPdf(page, 3);

  await sendCommand(page, { type: 'scrollPage', direction: 'forward' });

  expect(await getScrollOffset(page)).toBe(510);
});

test('scrollPage reports the edge only when it cannot move', async ({
  page,
}) => {
  await openPdf(page, 2);

  await sendCommand(page, { type: 'scrollPage', direction: 'forward' });
  await sendCommand(page, { type: 'scrollPage', direction: 'forward' });

  expect(await getEvents(page, 'edgeReached')).toEqual([
    { type: 'edgeReached', direction: 'forward' },
  ]);
});

test('a held pedal key is reported once', async ({ page }) => {
  await page.keyboard.down('PageDown');
  await page.keyboard.down('PageDown');

  expect(await getEvents(page, 'pedalPress')).toEqual([
    { type: 'pedalPress', direction: 'forward' },
  ]);
});

test('a pinch redraws the page at the larger size', async ({ page }) => {
  await openPdf(page, 1);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, xPositions) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xPositions.map((x, id) => ({ x, y: 300, id })),
    });

  await sendTouches('touchStart', [150, 250]);
  await sendTouches('touchMove', [100, 300]);
  await sendTouches('touchEnd', []);

  await expect(page.locator('canvas')).toHaveAttribute('width', '800');
});

test('rotation keeps the reading position', async ({ page }) => {
  await openPdf(page, 3);
  await sendCommand(page, { type: 'scrollPage', direction: 'forward' });

  await page.setViewportSize({ width: 800, height: 400 });

  await expect.poll(() => getScrollOffset(page)).toBe(1020);
});
