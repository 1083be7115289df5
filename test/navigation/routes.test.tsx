import { fireEvent, screen } from '@testing-library/react-native';

import { buildProblem, openTab, renderApp } from '../support';

describe('route sets', () => {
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

  it('opens the tabs after a failed profile request is retried', async () => {
    const { api } = await renderApp({ handlers: { 'GET /me/profile': () => buildProblem(500) } });
    expect(screen.getByText('We couldn’t load your profile')).toBeOnTheScreen();

    api.resetHandler('GET /me/profile');
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByTestId('tab-Deck')).toBeSelected();
  });

  it('opens a link', async () => {
    await renderApp({ path: 'jobs/1' });
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByTestId('tab-Deck')).toBeSelected();
  });
});
