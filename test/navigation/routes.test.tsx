import { fireEvent, screen } from '@testing-library/react-native';

import { screenLoaders } from '../../src/navigation/screenLoaders';
import { buildProblem, device, openTab, renderApp } from '../support';

it('opens the Deck tab for an onboarded user', async () => {
  await renderApp();

  expect(screen.getByTestId('tab-Deck')).toBeSelected();
});

it.each(['Jobs', 'Insights', 'Saved', 'Profile'] as const)(
  'selects the %s tab when it is pressed',
  async (name) => {
    await renderApp();

    await openTab(name);

    expect(screen.getByTestId(`tab-${name}`)).toBeSelected();
  },
);

it.each(Object.entries(screenLoaders))('has a component for the %s route', (_name, loadScreen) => {
  expect(loadScreen()).toEqual(expect.any(Function));
});

describe('without a cached profile', () => {
  it('shows progress while the profile loads', async () => {
    await renderApp({ handlers: { 'GET /me/profile': () => new Promise(() => {}) } });

    expect(screen.getByLabelText('Loading your profile')).toBeOnTheScreen();
  });

  it('opens the tabs after a failed request is retried', async () => {
    const { api } = await renderApp({ handlers: { 'GET /me/profile': () => buildProblem(500) } });
    expect(screen.getByText('We couldn’t load your profile')).toBeOnTheScreen();

    api.resetHandler('GET /me/profile');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByTestId('tab-Deck')).toBeSelected();
  });

  it('opens the tabs when the connection returns', async () => {
    device.setOnline(false);
    await renderApp();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    device.setOnline(true);

    expect(await screen.findByTestId('tab-Deck')).toBeSelected();
  });

  it('offers sign-out after a failed request', async () => {
    await renderApp({ handlers: { 'GET /me/profile': () => buildProblem(500) } });

    fireEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
