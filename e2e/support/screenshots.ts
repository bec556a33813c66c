import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

// A spinner or a skeleton never settles.
const MAX_CAPTURE_COUNT = 5;

/** Captures until two consecutive images are equal, because sheets animate in JavaScript. */
export async function captureStableScreen(page: Page, outputPath: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  let image = await page.screenshot({ animations: 'disabled' });
  for (let captureCount = 1; captureCount < MAX_CAPTURE_COUNT; captureCount++) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, image);
}
