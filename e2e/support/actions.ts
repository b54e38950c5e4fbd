import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';

const SCREENSHOT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SETTLE_DELAY_MS = 350;

/** A string `name` must match exactly. If several buttons match, the last is tapped, which is the topmost. */
export async function tapButton(page, name) {
  await page.getByRole('button', { name, exact: true }).last().tap();
}

export async function fillField(page, label, text) {
  await page.getByLabel(label, { exact: true }).last().fill(text);
}

/** Opens a tab or another screen through the drawer. */
export async function openMenuItem(page, name) {
  await tapButton(page, 'Open menu');
  await page.getByRole('menuitem', { name, exact: true }).tap();
}

/** Waits until nothing is loading, then writes screenshots/WIDTHxHEIGHT/`name`.png. */
export async function saveScreenshot(page, name) {
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  const { width, height } = test.info().project.use.viewport;
  await page.screenshot({
    path: `${SCREENSHOT_DIRECTORY}/${width}x${height}/${name}.png`,
    style: '#device-controls { display: none !important; }',
  });
}
