import type { Page } from '@playwright/test';
import { launchApp } from './device';
import { getButton, openTab } from './navigation';
import type { User } from './users';

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search jobs' });
}

/** Visited screens stay in the document, so this matches only the card on the current screen. */
export function getJobCard(page: Page, job: { id: string }) {
  return page.getByTestId(`job-card-${job.id}`).filter({ has: page.getByRole('button') });
}

export async function searchJobs(page: Page, query: string) {
  await openTab(page, 'Jobs');
  await getSearchField(page).fill(query);
}

export async function openJobAlerts(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, /^Job alerts/).tap();
}

/** Launches the app at `job` and follows the link to its company. */
export async function openCompany(page: Page, user: User, job: { id: string; company: string }) {
  await launchApp(page, user, { path: `/jobs/${job.id}` });
  await page.getByRole('link', { name: job.company, exact: true }).tap();
}
