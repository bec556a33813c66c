import { expect, type Locator, type Page } from '@playwright/test';

import type { Parcel, ParcelStatus } from '../../src/types/parcel';
import type { Project } from '../../src/types/project';
import type { Translate } from './fixtures';

type ParcelReference = Pick<Parcel, 'id'>;

const STATUS_FILLS: Record<ParcelStatus, string> = {
  received: '#B9BFC8',
  scheduled: '#5B9BFF',
  started: '#FF8A1F',
  completed: '#35C76A',
};

/** The Map tab, the List tab and the parcel sheet of one device. */
export class FieldPage {
  readonly sheet: Locator;
  readonly nextStatusButton: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: Translate,
  ) {
    this.sheet = page.getByTestId('parcel-sheet');
    this.nextStatusButton = page.getByTestId('next-status');
  }

  getPolygon({ id }: ParcelReference): Locator {
    return this.page.getByTestId(`polygon-${id}`).filter({ visible: true });
  }

  getPendingDot({ id }: ParcelReference): Locator {
    return this.page.getByTestId(`pending-dot-${id}`);
  }

  getRow({ id }: ParcelReference): Locator {
    return this.page.getByTestId(`parcel-row-${id}`);
  }

  /** Opens the project's map from the project list. */
  async openProject({ name }: Pick<Project, 'name'>): Promise<void> {
    await this.page.getByRole('button', { name }).click();
    await this.page.getByRole('tab', { name: this.t('tabs.Map') }).waitFor();
  }

  async openTab(tab: 'Map' | 'List' | 'Dashboard' | 'More'): Promise<void> {
    await this.page.getByRole('tab', { name: this.t(`tabs.${tab}`) }).click();
  }

  async openParcel(parcel: ParcelReference): Promise<void> {
    await this.getPolygon(parcel).click();
    await this.sheet.waitFor();
  }

  /** The tab bar is hidden until the sheet is closed. */
  async closeParcel(): Promise<void> {
    await this.sheet.getByRole('button', { name: this.t('actions.close') }).click();
    await this.sheet.waitFor({ state: 'detached' });
  }

  /** Opens the parcel on the map, advances it once for each of `statuses`, and closes it. */
  async advanceParcel(parcel: ParcelReference, ...statuses: ParcelStatus[]): Promise<void> {
    await this.openParcel(parcel);
    for (const status of statuses) {
      await this.nextStatusButton.click();
      await this.expectStatus(parcel, status);
    }
    await this.closeParcel();
  }

  async expectStatus(parcel: ParcelReference, status: ParcelStatus): Promise<void> {
    await expect(this.getPolygon(parcel)).toHaveAttribute('fill', STATUS_FILLS[status]);
  }

  /** Drags a list row to the right and keeps the pointer down. */
  async dragRow(parcel: ParcelReference): Promise<void> {
    await this.getRow(parcel).hover({ position: { x: 60, y: 30 } });
    const { x, y } = (await this.getRow(parcel).boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + 240, y + 30, { steps: 10 });
  }

  async swipeRow(parcel: ParcelReference): Promise<void> {
    await this.dragRow(parcel);
    await this.page.mouse.up();
  }
}
