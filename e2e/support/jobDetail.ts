import { expect, type Page } from '@playwright/test';
import { launchApp } from './device';
import { getButton, openTab } from './navigation';
import { openFromProfile } from './profile';
import type { User } from './users';

export async function launchAtJob(page: Page, user: User, job: { id: string }) {
  await launchApp(page, user, { path: `/jobs/${job.id}` });
  await expect(getButton(page, 'Apply')).toBeVisible();
}

export function getEmployerPage(page: Page) {
  return page.getByTitle('Application page').contentFrame();
}

export async function openApplications(page: Page) {
  await openTab(page, 'Saved');
  await page.getByRole('tab', { name: 'Applications' }).tap();
}

export async function openHiddenCompanies(page: Page) {
  await openFromProfile(page, /^Who can see me/);
  await getButton(page, /^Hidden companies/).tap();
}
