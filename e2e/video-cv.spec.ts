import type { Page } from '@playwright/test';
import { expect, getButton, goOffline, goOnline, openTab, relaunchApp, test } from './support';
import {
  denyCameraPermission,
  getVideoCvTile,
  launchAtProfile,
  recordFullMinute,
  startRecording,
  waitUntilReady,
} from './support/videoCv';

function trackChunkOffsetsMib(page: Page) {
  const offsetsMib: number[] = [];
  page.on('request', (request) => {
    const offset = request.headers()['upload-offset'];
    if (offset) offsetsMib.push(Number(offset) / 1024 ** 2);
  });
  return offsetsMib;
}

test.beforeEach(({ page, user }) => launchAtProfile(page, user));

test('acceptance 7: recording ends at 60 seconds and the preview opens', async ({ page }) => {
  await getButton(page, 'Record video CV').tap();
  await startRecording(page);

  await page.clock.fastForward('00:30');
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await page.clock.fastForward('00:29');

  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: '60 seconds.' })).toBeVisible();
});

test('acceptance 9: a denied camera shows an explanation and Open settings', async ({ page }) => {
  await denyCameraPermission(page);

  await getButton(page, 'Record video CV').tap();

  await expect(page.getByText('GradDeck needs your camera and microphone')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

test.describe('with a recording', () => {
  test.beforeEach(async ({ page }) => {
    await getButton(page, 'Record video CV').tap();
    await recordFullMinute(page);
  });

  test('acceptance 8: a connection lost at 50% fails the upload, and Retry makes the tile ready', async ({
    page,
    user,
  }) => {
    const offsetsMib = trackChunkOffsetsMib(page);
    await user.setFaults({ shouldDropUpload: true });

    await getButton(page, 'Upload').tap();
    await expect(page.getByText('Failed', { exact: true }).filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toHaveAttribute(
      'aria-valuenow',
      '50',
    );
    await getButton(page, 'Retry').tap();

    await waitUntilReady(page);
    await expect(getVideoCvTile(page).getByText('Ready', { exact: true })).toBeVisible();
    expect(offsetsMib).toEqual([0, 1, 2, 2, 3]);
  });

  test('an interrupted upload resumes after an app restart', async ({ page, user }) => {
    await user.setFaults({ shouldDropUpload: true });
    await getButton(page, 'Upload').tap();
    await expect(getButton(page, 'Retry')).toBeVisible();
    const offsetsMib = trackChunkOffsetsMib(page);

    await relaunchApp(page);
    await openTab(page, 'Profile');

    await waitUntilReady(page);
    expect(offsetsMib).toEqual([2, 3]);
  });

  test('an upload requested offline starts when the network returns', async ({ page, user }) => {
    await goOffline(page);
    await getButton(page, 'Upload').tap();
    await expect(page.getByRole('status').filter({ hasText: 'back online' })).toBeVisible();

    await goOnline(page);

    await waitUntilReady(page);
    expect(await user.sendRequest('GET', '/video-cv')).toMatchObject({ items: [{ state: 'ready' }] });
  });

  test('the uploaded video plays from its signed URL', async ({ page }) => {
    await getButton(page, 'Upload').tap();
    await waitUntilReady(page);

    await getButton(page, 'Play your video CV').tap();

    const video = page.locator('video[src*="signature="]');
    await expect
      .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
      .toBeGreaterThan(0);
  });

  test('Delete removes the video from the server', async ({ page, user }) => {
    await getButton(page, 'Upload').tap();
    await waitUntilReady(page);
    await getButton(page, 'Play your video CV').tap();

    await getButton(page, 'Delete').tap();
    await getButton(page, 'Delete video CV').tap();

    await expect(getVideoCvTile(page).getByText('Record video CV')).toBeVisible();
    expect(await user.sendRequest('GET', '/video-cv')).toEqual({ items: [] });
  });
});
