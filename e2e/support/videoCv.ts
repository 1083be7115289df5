import { expect, type Page } from '@playwright/test';
import { STORAGE_KEYS } from '../../dev/storageKeys';
import { launchApp } from './device';
import { getButton, openTab } from './navigation';
import type { User } from './users';

export function getVideoCvTile(page: Page) {
  return page.getByTestId('video-cv-tile');
}

/** Installs a clock that runs normally until a test moves it forward. */
export async function launchAtProfile(page: Page, user: User) {
  await page.clock.install();
  await launchApp(page, user);
  await openTab(page, 'Profile');
}

export function denyCameraPermission(page: Page) {
  return page.evaluate((key) => localStorage.setItem(key, 'denied'), STORAGE_KEYS.cameraPermission);
}

export async function startRecording(page: Page) {
  await getButton(page, 'Start recording').tap();
  await expect(getButton(page, 'Stop recording')).toBeEnabled();
}

export async function recordFullMinute(page: Page) {
  await startRecording(page);
  await page.clock.fastForward('01:00');
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
}

export async function waitUntilReady(page: Page) {
  await expect(getVideoCvTile(page).getByText('Only companies that unlock')).toBeVisible({ timeout: 45_000 });
}
