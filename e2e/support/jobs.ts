import { expect, type Page } from '@playwright/test';
import { launchApp } from './device';
import { openTab } from './navigation';
import { openFromProfile } from './profile';
import type { User } from './users';

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search jobs' });
}

/** Visited screens stay in the document, so this matches only the card on the current screen. */
export function getJobCard(page: Page, job: { id: string }) {
  return page.getByTestId(`job-card-${job.id}`).filter({ has: page.getByRole('button') });
}

/** Waits for the results, because the unfiltered list before them holds other tests' jobs. */
export async function searchJobs(page: Page, query: string) {
  await openTab(page, 'Jobs');
  await Promise.all([
    page.waitForResponse((response) => new URL(response.url()).searchParams.get('q') === query),
    getSearchField(page).fill(query),
  ]);
  await expect(page.getByLabel('Searching')).toBeHidden();
}

export function openJobAlerts(page: Page) {
  return openFromProfile(page, /^Job alerts/);
}

/** Launches the app at `job` and follows the link to its company. */
export async function openCompany(page: Page, user: User, job: { id: string; company: string }) {
  await launchApp(page, user, { path: `/jobs/${job.id}` });
  await page.getByRole('link', { name: job.company, exact: true }).tap();
}
