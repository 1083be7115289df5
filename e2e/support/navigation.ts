import type { Page } from '@playwright/test';
import type { TabParamList } from '../../src/navigation/types';

/** Uses a test ID, because segmented controls have tabs with the same names. */
export function getTab(page: Page, name: keyof TabParamList) {
  return page.getByTestId(`tab-${name}`);
}

export function openTab(page: Page, name: keyof TabParamList) {
  return getTab(page, name).tap();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
