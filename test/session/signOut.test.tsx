import { screen } from '@testing-library/react-native';

import { Button } from '../../src/components/ui';
import { useFavouriteToggle } from '../../src/hooks/useFavourites';
import { useAccountDeletion, useSignOut } from '../../src/hooks/useSession';
import { DeckScreen } from '../../src/screens/DeckScreen';
import {
  buildFavourite,
  buildJobSummary,
  buildProblem,
  device,
  flushUpdates,
  pressButton,
  readStoredEntries,
  renderApp,
} from '../support';

jest.mock('../../src/screens/DeckScreen', () => ({ DeckScreen: jest.fn() }));

const job = buildJobSummary({ title: 'Actuarial Trainee' });

function SessionButtons() {
  return (
    <>
      <Button label="Save job" onPress={useFavouriteToggle(job).toggleFavourite} />
      <Button label="Sign out" onPress={useSignOut()} />
      <Button label="Delete account" onPress={useAccountDeletion().deleteAccount} />
    </>
  );
}

async function readStoredText() {
  device.setAppState('background');
  await flushUpdates();
  return Object.values(await readStoredEntries()).join();
}

beforeEach(() => {
  jest.mocked(DeckScreen).mockImplementation(SessionButtons);
});

describe('sign-out', () => {
  it('opens Welcome without a connection', async () => {
    await renderApp();
    device.setOnline(false);

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('revokes the session', async () => {
    const { api } = await renderApp();

    await pressButton('Sign out');

    expect(api.getRequests('POST /auth/revoke')).toMatchObject([{ body: { token: 'refresh-1' } }]);
  });

  it('revokes the session on reconnection when it was offline', async () => {
    const { services } = await renderApp();
    device.setOnline(false);
    await pressButton('Sign out');
    expect(await services.tokenStorage.loadUnrevokedToken()).toBe('refresh-1');

    device.setOnline(true);
    await flushUpdates();

    expect(await services.tokenStorage.loadUnrevokedToken()).toBeNull();
  });

  it('removes the tokens', async () => {
    const { services } = await renderApp();

    await pressButton('Sign out');

    expect(await services.tokenStorage.loadTokens()).toBeNull();
  });

  it('removes personal data from storage', async () => {
    await renderApp({ data: { favourites: [buildFavourite(job)] } });
    expect(await readStoredText()).toContain('Actuarial');

    await pressButton('Sign out');

    expect(await readStoredText()).not.toMatch(/Actuarial|amara/i);
  });

  it('cancels local notifications', async () => {
    const { services } = await renderApp();

    await pressButton('Sign out');

    expect(services.reminderScheduler.cancelAllReminders).toHaveBeenCalled();
  });
});

describe('account deletion', () => {
  it('opens Welcome once the server accepts it', async () => {
    const { api } = await renderApp();

    await pressButton('Delete account');

    expect(api.getRequests('DELETE /me')).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('keeps the user signed in when the request fails', async () => {
    await renderApp({ handlers: { 'DELETE /me': () => buildProblem(500) } });

    await pressButton('Delete account');

    expect(screen.getByTestId('tab-Deck')).toBeSelected();
  });

  it('removes unsent changes from storage', async () => {
    await renderApp({ handlers: { 'PUT /favourites/{jobId}': () => buildProblem(500) } });
    await pressButton('Save job');
    expect(await readStoredText()).toContain('Actuarial');

    await pressButton('Delete account');

    expect(await readStoredText()).not.toContain('Actuarial');
  });
});
