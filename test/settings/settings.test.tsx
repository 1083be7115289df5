import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { renderFromProfile } from '../profile/support';
import {
  buildJobSummary,
  buildProblem,
  device,
  openTab,
  pressButton,
  renderApp,
  writeStoredSlice,
} from '../support';
import { longPressJob } from '../support/jobCards';

async function openSettings() {
  await openTab('Profile');
  await pressButton('Settings');
}

it('remembers the appearance after a relaunch', async () => {
  const { relaunchApp } = await renderFromProfile('Settings');

  fireEvent.press(screen.getByRole('tab', { name: 'Dark' }));
  await relaunchApp();
  await openSettings();

  expect(screen.getByRole('tab', { name: 'Dark' })).toBeSelected();
});

it('opens the server’s privacy policy', async () => {
  await renderFromProfile('Settings');

  await pressButton('Privacy policy');

  expect(openBrowserAsync).toHaveBeenLastCalledWith('https://api.example.com/privacy');
});

it('links to the GeoNames licence from Credits', async () => {
  await renderFromProfile('Settings');

  await pressButton('Credits');
  await pressButton(/CC BY 4.0/);

  expect(openBrowserAsync).toHaveBeenLastCalledWith('https://creativecommons.org/licenses/by/4.0/');
});

describe('Export my data', () => {
  it('shares the server’s export as one JSON file', async () => {
    const { api, services } = await renderFromProfile('Settings');

    await pressButton(/Export my data/);

    const [[fileName, json]] = services.fileSharer.shareJsonFile.mock.calls;
    expect(fileName).toMatch(/^graddeck-data-\d{4}-\d\d-\d\d\.json$/);
    expect(JSON.parse(json)).toEqual({ account: api.data.account, profile: api.data.profile });
  });

  it('shares nothing and says why when offline', async () => {
    const { services } = await renderFromProfile('Settings');
    device.setOnline(false);

    await pressButton(/Export my data/);

    expect(await screen.findByText(/couldn’t export your data. Check your connection/)).toBeOnTheScreen();
    expect(services.fileSharer.shareJsonFile).not.toHaveBeenCalled();
  });
});

describe('Sign out', () => {
  it('opens Welcome once confirmed', async () => {
    await renderFromProfile('Settings');

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    expect(await screen.findByText('Create account')).toBeOnTheScreen();
  });

  it('deletes the last data export', async () => {
    const { services } = await renderFromProfile('Settings');

    await pressButton(/^Sign out/);
    await pressButton('Yes, sign out');

    expect(services.fileSharer.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });

  it('warns of unsent changes', async () => {
    const job = buildJobSummary();
    await renderApp({ data: { jobs: [job] } });
    await openTab('Jobs');
    device.setOnline(false);
    await longPressJob(job);
    await openSettings();

    await pressButton(/^Sign out/);

    expect(screen.getByText(/1 change hasn’t synced yet/)).toBeOnTheScreen();
  });

  it('warns of a recording that is not uploaded', async () => {
    const recording = { fileName: 'take.mp4', sizeBytes: 1000, durationSec: 30 };
    await writeStoredSlice('videoUpload', {
      upload: { state: { status: 'recorded' }, recording, videoCvId: null, sentBytes: 0 },
    });
    await renderFromProfile('Settings');

    await pressButton(/^Sign out/);

    expect(screen.getByText(/video CV hasn’t been uploaded/)).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  it('deletes the account and opens Welcome once confirmed', async () => {
    const { api } = await renderFromProfile('Settings');

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByText('Create account')).toBeOnTheScreen();
    expect(api.getRequests('DELETE /me')).toHaveLength(1);
  });

  it('sends nothing when cancelled', async () => {
    const { api } = await renderFromProfile('Settings');

    await pressButton('Delete account');
    await pressButton('Keep my account');

    expect(api.getRequests('DELETE /me')).toEqual([]);
  });

  it('shows a failure in the dialog', async () => {
    await renderFromProfile('Settings', { handlers: { 'DELETE /me': () => buildProblem(500) } });

    await pressButton('Delete account');
    await pressButton('Delete my account');

    expect(await screen.findByText(/couldn’t delete your account/)).toBeOnTheScreen();
  });
});
