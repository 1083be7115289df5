import type { Page } from '@playwright/test';
import {
  captureScreen,
  captureWhilePaused,
  expect,
  getApiUrl,
  getButton,
  goOffline,
  goOnline,
  setAppState,
  test,
} from '../support';
import {
  denyCameraPermission,
  getVideoCvTile,
  launchAtProfile,
  recordFullMinute,
  waitUntilReady,
} from '../support/videoCv';

const SCRIPT =
  'Hi, I’m Amara, a final-year economics student at University College London. Last summer I built a pricing model for a food charity that cut its waste by a fifth. I’m looking for a graduate analyst role.';

function getVideoUrlPattern() {
  return `${getApiUrl()}/video-cv/*`;
}

async function captureWithText(page: Page, name: string, text: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `video-cv/${name}`);
}

function overrideVideoState(page: Page, fields: object) {
  return page.route(getVideoUrlPattern(), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...fields } });
  });
}

test.beforeEach(({ page, user }) => launchAtProfile(page, user));

test('no video and a denied camera', async ({ page }) => {
  await captureWithText(page, 'tile-none', 'Record video CV');
  await denyCameraPermission(page);
  await getButton(page, 'Record video CV').tap();
  await captureWithText(page, 'recorder-denied', 'Open settings');
});

test('prompts and script', async ({ page }) => {
  await getButton(page, 'Record video CV').tap();
  await captureWithText(page, 'recorder-idle', 'Prompt 1 of 3');
  await getButton(page, 'Prompts and script').tap();
  await captureWithText(page, 'sheet-prompts', 'What to say');
  await page.getByRole('tab', { name: 'Off' }).tap();
  await captureWithText(page, 'sheet-off', 'Just you and the timer');
  await page.getByRole('tab', { name: 'My script' }).tap();
  await page.getByRole('textbox', { name: 'Your script' }).fill(SCRIPT);
  await captureWithText(page, 'sheet-script', 'seconds to say');
  await getButton(page, 'Done').tap();
  await captureWithText(page, 'recorder-script', 'Your script');
});

test('recording', async ({ page }) => {
  await getButton(page, 'Record video CV').tap();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await page.clock.pauseAt(Date.now() + 60_000);
  await getButton(page, 'Start recording').tap();
  await page.clock.runFor(500);
  await expect(page.getByText('Prompt 1 of 3')).toBeVisible();
  await captureWhilePaused(page, 'video-cv/recorder-lead-in');
  await page.clock.runFor(3000);
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await page.clock.fastForward('00:18');
  await expect(page.getByText('Prompt 2 of 3')).toBeVisible();
  await captureWhilePaused(page, 'video-cv/recorder-recording');
  await page.clock.fastForward('00:35');
  await expect(page.getByText('Prompt 3 of 3')).toBeVisible();
  await captureWhilePaused(page, 'video-cv/recorder-ending');
  await setAppState(page, 'background');
  await page.clock.resume();
  await expect(getButton(page, 'Upload')).toBeVisible();
  await setAppState(page, 'active');
  await captureWithText(page, 'preview-interrupted', 'Recording was interrupted');
});

test('preview', async ({ page }) => {
  await getButton(page, 'Record video CV').tap();
  await recordFullMinute(page);
  await captureWithText(page, 'preview-recorded', 'Not uploaded');
  await getButton(page, 'Re-take').tap();
  await captureWithText(page, 'preview-retake', 'Record a new take?');
  await getButton(page, 'Keep this take').tap();
  await getButton(page, 'Close').tap();
  await captureWithText(page, 'preview-leave', 'Leave without uploading?');
  await getButton(page, 'Keep for later').tap();
  await captureWithText(page, 'tile-recorded', 'Review and upload');
});

test('waiting and failed uploads', async ({ page, user }) => {
  await getButton(page, 'Record video CV').tap();
  await recordFullMinute(page);
  await user.setFaults({ shouldDropUpload: true });
  await goOffline(page);
  await getButton(page, 'Upload').tap();
  await captureWithText(page, 'preview-waiting', 'back online');
  await getButton(page, 'Close').tap();
  await captureWithText(page, 'tile-waiting', 'back online');
  await goOnline(page);
  await captureWithText(page, 'tile-failed', 'The connection dropped');
  await getButton(page, 'Preview your recording').tap();
  await captureWithText(page, 'preview-failed', 'Re-take');
});

test('uploading, processing and rejected', async ({ page }) => {
  await page.route(`${getVideoUrlPattern()}/chunk`, async (route) => {
    // The last chunk gets no response.
    if (Number(route.request().headers()['upload-offset']) < 3 * 1024 ** 2) await route.continue();
  });
  await getButton(page, 'Record video CV').tap();
  await recordFullMinute(page);
  await getButton(page, 'Upload').tap();
  await captureWithText(page, 'preview-uploading', '75%');
  await getButton(page, 'Close').tap();
  await captureWithText(page, 'tile-uploading', '75%');

  await getButton(page, 'Cancel upload').tap();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await overrideVideoState(page, { state: 'processing' });
  await getButton(page, 'Review and upload').tap();
  await getButton(page, 'Upload').tap();
  await expect(getVideoCvTile(page)).toBeVisible();
  await captureWithText(page, 'tile-processing', 'Processing');
  await overrideVideoState(page, { state: 'failed', failureReason: 'not_a_video' });
  await captureWithText(page, 'tile-rejected', 'This recording is damaged');
});

test('ready video', async ({ page }) => {
  await getButton(page, 'Record video CV').tap();
  await recordFullMinute(page);
  await getButton(page, 'Upload').tap();
  await waitUntilReady(page);
  await captureWithText(page, 'tile-ready', 'Record again');
  await getButton(page, /^Profile views/).tap();
  await expect(page.getByText('No unlocks yet')).toBeVisible();
  await captureScreen(page, 'unlocks/empty-with-video');
  await getButton(page, 'Back').tap();
  await getButton(page, 'Play your video CV').tap();
  await captureWithText(page, 'player-content', 'Companies see this');
  await getButton(page, 'Delete').tap();
  await captureWithText(page, 'player-delete', 'Delete your video CV?');
  await getButton(page, 'Cancel').tap();

  await page.route(`${getVideoUrlPattern()}/chunk`, () => {});
  await getButton(page, 'Record again').tap();
  await recordFullMinute(page);
  await getButton(page, 'Upload').tap();
  await getButton(page, 'Close').tap();
  await captureWithText(page, 'tile-replacing', 'New video');
});

test('player without a video', async ({ page, user }) => {
  await getButton(page, 'Record video CV').tap();
  await recordFullMinute(page);
  await getButton(page, 'Upload').tap();
  await waitUntilReady(page);
  await expect(page.getByText('Your video CV is ready')).toBeHidden();
  await page.route(getVideoUrlPattern(), () => {}, { times: 1 });
  await getButton(page, 'Play your video CV').tap();
  await captureWithText(page, 'player-loading', 'Delete');
  // The unanswered request times out.
  await captureWithText(page, 'player-error', 'We couldn’t load your video');

  const { videoCvId } = await user.sendRequest<{ videoCvId: string }>('GET', '/me/profile');
  await user.sendRequest('DELETE', `/video-cv/${videoCvId}`);
  await goOffline(page);
  await captureWithText(page, 'player-offline', "You're offline");
  await goOnline(page);
  await captureWithText(page, 'player-deleted', 'This video is no longer here');
});
