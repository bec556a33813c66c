import { expect, type Locator, type Page } from '@playwright/test';

import type { Project } from '../../src/types/project';
import { FieldPage } from './field';
import type { Translate } from './fixtures';

const JOB_TIMEOUT_MS = 60_000;

/** The import screen of one device. */
export class ImportPage {
  constructor(
    private readonly page: Page,
    private readonly t: Translate,
  ) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Opens the screen from the project list. */
  async openScreen(project: Pick<Project, 'name'>): Promise<void> {
    const field = new FieldPage(this.page, this.t);
    await field.openProject(project);
    await field.openTab('More');
    await this.page
      .getByRole('button', { name: this.t('projects:more.import') })
      .last()
      .click();
  }

  async pickZip(zipPath: string, buttonName = this.t('import:file.pick')): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton(buttonName).click();
    await (await fileChooser).setFiles(zipPath);
  }

  async openPreview(): Promise<void> {
    await this.getButton(this.t('import:mapping.openPreview')).click({ timeout: JOB_TIMEOUT_MS });
    await this.expectText(this.t('import:preview.ok'));
  }

  async pressConfirm(count: number): Promise<void> {
    await this.getButton(this.t('import:confirm.action', { count })).click();
  }

  async openMap(): Promise<void> {
    await this.getButton(this.t('import:done.openMap')).click({ timeout: JOB_TIMEOUT_MS });
  }

  async expectText(text: string): Promise<void> {
    await expect(this.page.getByText(text).last()).toBeVisible({ timeout: JOB_TIMEOUT_MS });
  }
}
