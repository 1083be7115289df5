import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import { deleteWebStorage } from '../../src/services/webStorage';
import { pressButton } from '../support';
import { renderJobDetail } from '../support/jobDetail';

const APPLY_URL = 'https://careers.example.com/apply?job=1';
const SECOND_PAGE = { url: 'https://forms.example.org/step-2', canGoBack: true };
const mockWebViewHandle = { goBack: jest.fn(), reload: jest.fn() };

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    WebView({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockWebViewHandle);
      return <View {...props} />;
    },
  };
});

async function openApply(applyUrl = APPLY_URL) {
  await renderJobDetail({ applyUrl });
  await pressButton('Apply');
}

function getWebView() {
  return screen.getByTestId('web-view');
}

function failPageLoad(nativeEvent = { code: -2, description: 'The host was not found' }) {
  fireEvent(getWebView(), 'error', { nativeEvent, preventDefault: jest.fn() });
}

/** Only iOS reports `isTopFrame`. */
function startNavigation(url: string, isTopFrame = true) {
  fireEvent(
    getWebView(),
    'shouldStartLoadWithRequest',
    Platform.OS === 'ios' ? { url, isTopFrame } : { url },
  );
}

describe('isolation', () => {
  test('the request has the URL and no token', async () => {
    await openApply();

    expect(getWebView().props.source).toEqual({ uri: APPLY_URL });
  });

  test('the page gets no bridge or script', async () => {
    await openApply();

    expect(Object.keys(getWebView().props).filter((name) => /onMessage|injected/.test(name))).toEqual([]);
  });

  test('the page shares no cookies with an earlier view', async () => {
    await openApply();

    expect(getWebView()).toHaveProp('incognito', true);
  });

  test('Android deletes the web storage of an earlier view', async () => {
    await openApply();

    expect(deleteWebStorage).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  test.each([
    ['https://forms.example.org', true],
    ['about:srcdoc', true],
    ['com.graddeck.app://unlocks', false],
    ['file:///cv.pdf', false],
  ])('loading %s in the page is %s, and opens no other app', async (url, expectedResult) => {
    await openApply();

    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(expectedResult);
    expect(openURL).not.toHaveBeenCalled();
  });
});

describe('navigation', () => {
  test('the header names the host of the current page', async () => {
    await openApply();
    expect(screen.getByText('careers.example.com')).toBeOnTheScreen();

    fireEvent(getWebView(), 'navigationStateChange', SECOND_PAGE);

    expect(screen.getByText('forms.example.org')).toBeOnTheScreen();
  });

  test('a URL without a valid host is shown whole', async () => {
    await openApply('https://example.com:port');

    expect(screen.getByText('https://example.com:port')).toBeOnTheScreen();
  });

  test('the progress bar shows until the page has loaded', async () => {
    await openApply();

    fireEvent(getWebView(), 'loadProgress', { nativeEvent: { progress: 0.4 } });
    expect(screen.getByLabelText('Loading the page')).toHaveAccessibilityValue({ now: 40 });

    fireEvent(getWebView(), 'loadProgress', { nativeEvent: { progress: 1 } });
    expect(screen.queryByLabelText('Loading the page')).toBeNull();
  });

  test('"Previous page" goes back in the page’s history', async () => {
    await openApply();
    fireEvent(getWebView(), 'navigationStateChange', SECOND_PAGE);

    await pressButton('Previous page');

    expect(mockWebViewHandle.goBack).toHaveBeenCalledTimes(1);
  });

  test('Android’s back button goes back in the page’s history', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener') as jest.Mock;
    await openApply();
    fireEvent(getWebView(), 'navigationStateChange', SECOND_PAGE);
    const [, handleBackPress] = addEventListener.mock.lastCall;

    act(() => void handleBackPress());

    expect(mockWebViewHandle.goBack).toHaveBeenCalledTimes(1);
  });

  test('a link to a new window opens above the form', async () => {
    await openApply();

    fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: SECOND_PAGE.url } });

    expect(openBrowserAsync).toHaveBeenCalledWith(SECOND_PAGE.url);
  });

  test('an e-mail link opens the mail app', async () => {
    await openApply();

    startNavigation('mailto:jobs@example.com');

    expect(openURL).toHaveBeenCalledWith('mailto:jobs@example.com');
  });

  test('"Open in browser" opens the current page', async () => {
    await openApply();
    fireEvent(getWebView(), 'navigationStateChange', SECOND_PAGE);

    await pressButton('Open in browser');

    expect(openURL).toHaveBeenCalledWith(SECOND_PAGE.url);
  });
});

describe('failures', () => {
  test('Retry reloads a page that failed to load', async () => {
    await openApply();
    failPageLoad();
    expect(screen.getByText('We couldn’t load this page')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(mockWebViewHandle.reload).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('We couldn’t load this page')).toBeNull();
  });

  test('a failed second page leaves the form in view on iOS, and shows the error state on Android', async () => {
    await openApply();
    fireEvent(getWebView(), 'load', { nativeEvent: { url: APPLY_URL, canGoBack: false } });

    failPageLoad();

    const expectedText = Platform.OS === 'ios' ? /That didn’t go through/ : 'We couldn’t load this page';
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('a failed load opens no browser sheet', async () => {
    await openApply();

    failPageLoad();

    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  test('Retry replaces a WebView whose render process has ended', async () => {
    await openApply();
    const endedWebView = getWebView();
    fireEvent(endedWebView, 'renderProcessGone');

    await pressButton('Retry');

    expect(getWebView() === endedWebView).toBe(false);
  });
});

describe('an http page that the system refuses to load in the app', () => {
  const HTTP_URL = 'http://careers.example.com/apply';
  const CLEARTEXT_ERROR =
    Platform.OS === 'ios'
      ? { code: -1022, description: 'App Transport Security requires a secure connection' }
      : { code: -1, description: 'net::ERR_CLEARTEXT_NOT_PERMITTED', url: HTTP_URL };

  test('opens in the browser sheet when it is the first page', async () => {
    await openApply(HTTP_URL);

    failPageLoad(CLEARTEXT_ERROR);

    expect(openBrowserAsync).toHaveBeenCalledWith(HTTP_URL);
  });

  test('opens in the browser sheet when a secure page leads to it', async () => {
    await openApply();
    fireEvent(getWebView(), 'load', { nativeEvent: { url: APPLY_URL, canGoBack: false } });
    startNavigation(HTTP_URL);
    startNavigation('https://chat.example.org/frame', false);

    failPageLoad(CLEARTEXT_ERROR);

    expect(openBrowserAsync).toHaveBeenCalledWith(HTTP_URL);
  });

  test('is not reported as a connection failure', async () => {
    await openApply();
    fireEvent(getWebView(), 'load', { nativeEvent: { url: APPLY_URL, canGoBack: false } });
    startNavigation(HTTP_URL);

    failPageLoad(CLEARTEXT_ERROR);

    expect(screen.queryByText(/Check your connection/)).toBeNull();
  });
});

describe('closing', () => {
  test('an untouched page closes at once', async () => {
    await openApply();

    await pressButton('Close');

    expect(screen.queryByTestId('web-view')).toBeNull();
  });

  test.each([
    ['a touch', () => fireEvent(getWebView(), 'touchStart')],
    [
      'the keyboard opens',
      () => act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: {} })),
    ],
  ])('Close asks first after %s', async (_name, interact) => {
    await openApply();
    interact();

    await pressButton('Close');

    expect(screen.getByText('Leave this page?')).toBeOnTheScreen();
  });

  test.each([
    ['Stay', 1],
    ['Leave', 0],
  ])('%s leaves %i page open', async (answer, expectedCount) => {
    await openApply();
    fireEvent(getWebView(), 'touchStart');
    await pressButton('Close');

    await pressButton(answer);

    expect(screen.queryAllByTestId('web-view')).toHaveLength(expectedCount);
  });
});
