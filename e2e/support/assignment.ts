import type { Page } from '@playwright/test';

import type { Project } from '../../src/types/project';
import { openProjectTab } from './dashboard';
import type { Translate } from './fixtures';

export async function openAssignment(page: Page, t: Translate, project: Project): Promise<void> {
  await openProjectTab(page, t, project, 'More');
  await page.getByRole('button', { name: t('projects:more.assignment') }).click();
}

/** Drags an ellipse around the centre of the lasso overlay. The radii are fractions of its size. */
export async function dragLasso(page: Page, radiusX: number, radiusY: number): Promise<void> {
  const { x, y, width, height } = (await page.getByTestId('lasso').boundingBox())!;
  const STEP_COUNT = 24;
  for (let step = 0; step <= STEP_COUNT; step++) {
    const angle = (step / STEP_COUNT) * 2 * Math.PI;
    await page.mouse.move(
      x + width * (0.5 + radiusX * Math.cos(angle)),
      y + height * (0.5 + radiusY * Math.sin(angle)),
    );
    if (step === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export function chooseOption(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}
