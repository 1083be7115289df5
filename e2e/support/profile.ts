import type { Page } from '@playwright/test';
import type { UnlockPage } from '../../src/services/api/types';
import { getButton, openTab } from './navigation';
import type { User } from './users';

/** Opens the Profile tab, then the screen behind its button `name`. */
export async function openFromProfile(page: Page, name: string | RegExp) {
  await openTab(page, 'Profile');
  await getButton(page, name).tap();
}

export async function getUnseenCount(user: User) {
  return (await user.sendRequest<UnlockPage>('GET', '/unlocks')).unseenCount;
}
