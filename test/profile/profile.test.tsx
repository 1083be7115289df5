import { screen } from '@testing-library/react-native';

import {
  buildAccount,
  buildProblem,
  buildProfile,
  device,
  openTab,
  pullToRefresh,
  renderApp,
} from '../support';
import { getSwitch, renderFromProfile, returnToApp, toggleSwitch } from './support';

const VISIBILITY_LABEL = 'Let recruiters unlock my profile';

it('shows the profile after an offline launch', async () => {
  const { relaunchApp } = await renderApp();
  device.setOnline(false);

  await relaunchApp();
  await openTab('Profile');

  for (const text of [
    'Amara Okafor',
    'Undergraduate · Class of 2028',
    'University of Leeds',
    'Actively looking',
    'Finance',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('reloads the profile on pull-to-refresh', async () => {
  const { api } = await renderApp();
  await openTab('Profile');
  api.data.profile = buildProfile({ displayName: 'Zoë Müller' });

  await pullToRefresh('profile-content');

  expect(await screen.findByText('Zoë Müller')).toBeOnTheScreen();
});

describe('an unconfirmed address', () => {
  const data = { account: buildAccount({ isEmailConfirmed: false }) };

  it('has its link sent again by Resend', async () => {
    const { api } = await renderFromProfile('Resend', { data });

    expect(api.getRequests('POST /me/confirmation-email')).toHaveLength(1);
  });

  it('reports a rate-limited Resend', async () => {
    await renderFromProfile('Resend', {
      data,
      handlers: { 'POST /me/confirmation-email': () => buildProblem(429) },
    });

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });

  it('loses its notice on return from confirming it', async () => {
    const { api } = await renderFromProfile('Resend', { data });
    api.data.account = buildAccount({ isEmailConfirmed: true });

    await returnToApp();

    expect(screen.queryByText('Resend')).not.toBeOnTheScreen();
  });
});

describe('Who can see me', () => {
  it('saves the switch', async () => {
    const { api } = await renderFromProfile('Who can see me');

    await toggleSwitch(VISIBILITY_LABEL);

    expect(api.data.profile?.isVisibleToRecruiters).toBe(false);
    expect(getSwitch(VISIBILITY_LABEL)).not.toBeChecked();
  });

  it('restores the switch and says so when the save fails', async () => {
    await renderFromProfile('Who can see me', {
      handlers: { 'PUT /me/visibility': () => buildProblem(500) },
    });

    await toggleSwitch(VISIBILITY_LABEL);

    expect(await screen.findByText(/couldn’t change who can see you/)).toBeOnTheScreen();
    expect(getSwitch(VISIBILITY_LABEL)).toBeChecked();
  });
});
