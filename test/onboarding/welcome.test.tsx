import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { buildProblem, pressButton, renderApp } from '../support';

it.each([
  ['Create account', 'create'],
  ['Sign in', 'login'],
])('opens the hosted page for %s with prompt=%s', async (buttonName, expectedPrompt) => {
  await renderApp({ isSignedIn: false });

  await pressButton(buttonName);

  const [url] = jest.mocked(openAuthSessionAsync).mock.calls[0];
  expect(new URL(url).searchParams.get('prompt')).toBe(expectedPrompt);
});

it('blocks both buttons while signing in', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  api.delayResponses('POST /auth/token');

  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
});

it('reports a failed sign-in', async () => {
  await renderApp({ isSignedIn: false, handlers: { 'POST /auth/token': () => buildProblem(500) } });

  await pressButton('Sign in');

  expect(await screen.findByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
});

it('shows no error when the user closes the hosted page', async () => {
  await renderApp({ isSignedIn: false });
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  await pressButton('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('explains that the session expired', async () => {
  const { api, relaunchApp } = await renderApp();
  api.auth.expireSessions();

  await relaunchApp();

  expect(await screen.findByText(/Your session expired/)).toBeOnTheScreen();
});
