import { createHash } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { buildProblem, device, flushUpdates, getRelativeTimestamp, pressButton, renderApp } from '../support';
import { createFakeTokenStorage } from '../support/fakeServices';

function getAuthorizationParams() {
  const [url] = jest.mocked(openAuthSessionAsync).mock.calls[0];
  return Object.fromEntries(new URL(url).searchParams);
}

describe('sign-in', () => {
  it.each([
    ['Create account', 'create'],
    ['Sign in', 'login'],
  ])('opens the hosted page from "%s" with prompt=%s', async (label, prompt) => {
    await renderApp({ isSignedIn: false });

    await pressButton(label);

    expect(getAuthorizationParams()).toEqual({
      prompt,
      client_id: 'graddeck-mobile',
      redirect_uri: 'com.graddeck.app://auth/callback',
      response_type: 'code',
      code_challenge_method: 'S256',
      code_challenge: expect.any(String),
      state: expect.any(String),
    });
  });

  it('exchanges the code with the verifier of its challenge', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    await pressButton('Sign in');

    const [{ body }] = api.getRequests('POST /auth/token');
    expect(createHash('sha256').update(body.code_verifier).digest('base64url')).toBe(
      getAuthorizationParams().code_challenge,
    );
  });

  it('opens Deck for a returning user', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton('Sign in');

    expect(await screen.findByTestId('tab-Deck')).toBeSelected();
  });

  it('requests no tokens when the user closes the hosted page', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    await pressButton('Sign in');

    expect(api.requests).toEqual([]);
  });

  it('requests no tokens when the redirect has a different state', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    jest
      .mocked(openAuthSessionAsync)
      .mockResolvedValue({ type: 'success', url: 'com.graddeck.app://auth/callback?code=code&state=other' });

    await pressButton('Sign in');

    expect(api.requests).toEqual([]);
  });

  it('shows an error when the code exchange fails', async () => {
    await renderApp({ isSignedIn: false, handlers: { 'POST /auth/token': () => buildProblem(500) } });

    await pressButton('Sign in');

    expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  });
});

describe('a stored session', () => {
  it('opens Welcome when its refresh is rejected', async () => {
    const { api, relaunchApp } = await renderApp();
    api.auth.expireSessions();

    await relaunchApp();

    expect(screen.getByText(/Your session expired/)).toBeOnTheScreen();
  });

  it.each([-1, 1])('survives a device clock that is off by %d day', async (dayCount) => {
    const { api, relaunchApp } = await renderApp();
    api.auth.expireAccessTokens();
    jest.setSystemTime(new Date(getRelativeTimestamp(dayCount)));

    await relaunchApp();

    expect(screen.getByTestId('tab-Deck')).toBeSelected();
  });

  it('is discarded when only its tokens survive a reinstall', async () => {
    const { services, relaunchApp } = await renderApp();
    device.setAppState('background');
    await flushUpdates();
    await AsyncStorage.clear();

    await relaunchApp();

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await services.tokenStorage.loadTokens()).toBeNull();
  });

  it('opens Welcome when the token storage cannot be read', async () => {
    const loadTokens = () => Promise.reject(new Error('The keychain is unavailable'));

    await renderApp({ services: { tokenStorage: { ...createFakeTokenStorage(), loadTokens } } });

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
