import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { BUILD_DIRECTORY } from '../../dev/scripts/paths';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 1180, height: 820 },
};
type SizeName = keyof typeof VIEWPORTS;

const SIZE_NAMES = (process.env.SCREENSHOT_SIZES?.split(',') ??
  Object.keys(VIEWPORTS)) as SizeName[];
const THEME_NAMES = (process.env.SCREENSHOT_THEMES?.split(',') ?? [
  'dark',
  'light',
]) as ('dark' | 'light')[];

const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'select-name',
];

type CaptureOptions = {
  sizes?: SizeName[];
  /** Scrolled into view at each size. */
  scrollTarget?: Locator;
};

const SETTLE_INTERVAL_MS = 120;
const SETTLE_TIMEOUT_MS = 1500;

/** Waits until the DOM stops changing, or for SETTLE_TIMEOUT_MS when it never does. */
async function waitForStableDom(page: Page): Promise<void> {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  const readDom = () =>
    page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      return document.body.innerHTML;
    });
  let previousDom;
  let currentDom = await readDom();
  while (currentDom !== previousDom && Date.now() < deadline) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    previousDom = currentDom;
    currentDom = await readDom();
  }
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode runs in this page instead of opening a second one.
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.any[0]?.message} ${node.html}`),
  );
}

/**
 * Saves the current state as `build/screenshots/<name>.<size>.<theme>.png` in
 * each size and theme, and fails the test on an unlabelled control or low contrast.
 */
export async function captureScreen(
  page: Page,
  name: string,
  { sizes = SIZE_NAMES, scrollTarget }: CaptureOptions = {},
): Promise<void> {
  const initialViewport = page.viewportSize()!;
  const sizeNames = SIZE_NAMES.filter(sizeName => sizes.includes(sizeName));
  // Labels and colors do not depend on the size, so axe runs at one size only.
  const checkedSize = sizeNames.includes('phone') ? 'phone' : sizeNames[0];

  for (const sizeName of sizeNames) {
    await page.setViewportSize(VIEWPORTS[sizeName]);
    for (const themeName of THEME_NAMES) {
      await page.emulateMedia({ colorScheme: themeName });
      await waitForStableDom(page);
      await scrollTarget?.scrollIntoViewIfNeeded();
      const fileName = `${name}.${sizeName}.${themeName}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      if (sizeName === checkedSize) {
        expect
          .soft(await findAccessibilityViolations(page), fileName)
          .toEqual([]);
      }
    }
  }

  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForStableDom(page);
}
