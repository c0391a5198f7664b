import { expect } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import {
  enlargeText,
  findControlFaults,
  getRenderedColorScheme,
  restoreText,
  setFontScale,
} from './page-scripts.js';

const OUTPUT_DIRECTORY_URL = new URL('../../../screenshots/', import.meta.url);
const MAX_CAPTURE_ATTEMPT_COUNT = 4;
const SCHEME_TIMEOUT_MS = 1000;

const LARGE_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 20 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 24, bottom: 0 } };

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', ...LARGE_PHONE },
  { name: 'dark-390', colorScheme: 'dark', ...LARGE_PHONE },
  { name: 'dark-320', colorScheme: 'dark', ...SMALL_PHONE },
  { name: 'light-320', colorScheme: 'light', ...SMALL_PHONE },
  { name: 'large-text', colorScheme: 'light', ...LARGE_PHONE, hasLargeText: true },
];

/** Repeats the capture until two agree, because lists and images lay out over several frames. */
async function captureStableImage(page) {
  let image = await page.screenshot();
  for (let attempt = 1; attempt < MAX_CAPTURE_ATTEMPT_COUNT; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) break;
  }
  return image;
}

/**
 * A render just after the switch reads the media query, and Chromium then sends no change event.
 * Each attempt therefore switches away, draws a frame and switches back.
 */
async function setColorScheme(page, colorScheme) {
  if ((await page.evaluate(getRenderedColorScheme)) === colorScheme) return;

  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.screenshot();
    await page.emulateMedia({ colorScheme });
    await expect
      .poll(() => page.evaluate(getRenderedColorScheme), { timeout: SCHEME_TIMEOUT_MS })
      .toBe(colorScheme);
  }).toPass();
}

async function saveImage(relativePath, image) {
  const fileUrl = new URL(relativePath, OUTPUT_DIRECTORY_URL);
  await mkdir(new URL('.', fileUrl), { recursive: true });
  await writeFile(fileUrl, image);
}

/**
 * Saves the screen as `screenshots/VARIANT/NAME.png` for each variant, and all variants side by side
 * as `screenshots/NAME.png`. It also checks every control's label and size.
 */
export async function captureScreen(page, name) {
  const devTools = await page.context().newCDPSession(page);
  const images = [];

  for (const variant of VARIANTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
    await page.setViewportSize(variant.viewport);
    await setColorScheme(page, variant.colorScheme);
    if (variant.hasLargeText) {
      await page.evaluate(setFontScale, 2);
      await page.evaluate(enlargeText);
    }
    images.push(await captureStableImage(page));
    await saveImage(`${variant.name}/${name}.png`, images.at(-1));
  }
  await page.evaluate(restoreText);
  await page.evaluate(setFontScale, 1);

  const contactSheet = sharp(images, {
    join: { across: images.length, shim: 16, background: 'gray' },
  });
  await saveImage(`${name}.png`, await contactSheet.png().toBuffer());
  expect.soft(await page.evaluate(findControlFaults), `controls of ${name}`).toEqual([]);
}
