import type { Locator, Page } from '@playwright/test';

/** Earlier screens of the stack, and a sheet under another, stay in the document. */
function selectTopmost(locator: Locator): Locator {
  return locator.filter({ visible: true }).last();
}

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  await selectTopmost(page.getByLabel(label, { exact: true })).fill(value);
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await selectTopmost(page.getByRole('button', { name, exact: true })).click();
}

/** A row's accessible name is its title followed by its subtitle. */
export async function pressRow(page: Page, title: string): Promise<void> {
  await selectTopmost(page.getByRole('button', { name: title })).click();
}
