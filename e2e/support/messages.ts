import type { Locator, Page } from '@playwright/test';

import type { ParcelStatus } from '../../src/types/parcel';
import type { Project } from '../../src/types/project';
import type { Translate } from './fixtures';

/** The Templates and Outbox screens of one device. */
export class MessagesPage {
  readonly cards: Locator;
  readonly bodyInput: Locator;
  readonly phoneInput: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: Translate,
  ) {
    this.cards = page.getByTestId('message-card');
    this.bodyInput = page.getByRole('textbox', { name: t('messages:templates.bodyLabel') });
    this.phoneInput = page.getByRole('textbox', { name: t('messages:phone.label') });
  }

  async pressButton(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  /** Opens the screen from any tab of a project. */
  async openScreen(screen: 'templates' | 'outbox'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t('tabs.More') }).click();
    await this.page.getByRole('button', { name: this.t(`projects:more.${screen}`) }).click();
  }

  /** Opens the screen from the project list. */
  async openProjectScreen(
    { name }: Pick<Project, 'name'>,
    screen: 'templates' | 'outbox',
  ): Promise<void> {
    await this.page.getByRole('button', { name }).click();
    await this.openScreen(screen);
  }

  async selectTemplate(status: ParcelStatus): Promise<void> {
    await this.pressButton(this.t(`status.${status}`));
  }
}
