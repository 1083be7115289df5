import { openURL } from 'expo-linking';
import {
  type ComponentType,
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type {
  ShouldStartLoadRequest,
  WebViewError,
  WebViewErrorEvent,
} from 'react-native-webview/lib/WebViewTypes';

import { isWebUrl } from '../utils/isWebUrl';
import { openWebPage } from './openWebPage';
import { showToast } from './toast';
import { deleteWebStorage } from './webStorage';

/** The library passes any URL outside its whitelist to the system, so `filterRequest` decides instead. */
const ALL_ORIGINS = ['*'];
/** Pages use these schemes for frames and file previews. */
const INLINE_URL_PATTERN = /^(about|blob|data):/i;
const CONTACT_URL_PATTERN = /^(mailto|tel):/i;
/** NSURLErrorAppTransportSecurityRequiresSecureConnection. */
const IOS_CLEARTEXT_ERROR_CODE = -1022;
const ANDROID_CLEARTEXT_ERROR_DESCRIPTION = 'net::ERR_CLEARTEXT_NOT_PERMITTED';

export interface BrowserLocation {
  url: string;
  canGoBack: boolean;
}

export interface BrowserViewHandle {
  goBack(): void;
  reloadPage(): void;
}

export interface BrowserViewProps {
  ref: Ref<BrowserViewHandle>;
  initialUrl: string;
  onLocationChange: (location: BrowserLocation) => void;
  /** `progress` is a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
  /** The user touched the page or opened its keyboard, so it may hold unsent input. */
  onInteraction: () => void;
  onError: () => void;
}

export interface InAppBrowser {
  /** Fills its parent. The page gets no bridge to the app, and no cookie or storage of an earlier view. */
  View: ComponentType<BrowserViewProps>;
}

/** Opens a link above the page, which keeps its form. A URL with any other scheme is ignored. */
function openLink(url: string): void {
  if (isWebUrl(url)) openWebPage(url);
  if (CONTACT_URL_PATTERN.test(url)) openURL(url).catch(() => showToast('We couldn’t open that link.'));
}

function filterRequest(url: string): boolean {
  if (isWebUrl(url) || INLINE_URL_PATTERN.test(url)) return true;
  openLink(url);
  return false;
}

/** A release build cannot load an `http` page, but the system's browser sheet can. */
function isCleartextError({ code, description }: WebViewError): boolean {
  return code === IOS_CLEARTEXT_ERROR_CODE || description === ANDROID_CLEARTEXT_ERROR_DESCRIPTION;
}

function NativeBrowserView({
  ref,
  initialUrl,
  onLocationChange,
  onProgress,
  onInteraction,
  onError,
}: BrowserViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const loadedLocation = useRef<BrowserLocation>(undefined);
  // An iOS error event names the page on screen, not the one that failed to load.
  const requestedUrl = useRef(initialUrl);
  // Android cannot reuse a WebView whose render process has ended.
  const [isProcessGone, setIsProcessGone] = useState(false);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reloadPage: () => (isProcessGone ? setIsProcessGone(false) : webViewRef.current?.reload()),
  }));

  useEffect(() => {
    // On Android, `incognito` leaves the localStorage and IndexedDB data that can hold a site's login.
    if (Platform.OS === 'android') void deleteWebStorage();
  }, []);

  useEffect(() => {
    // A screen reader focuses a field without a touch event.
    const subscription = Keyboard.addListener('keyboardDidShow', onInteraction);
    return () => subscription.remove();
  }, [onInteraction]);

  function handleRequest({ url, isTopFrame }: ShouldStartLoadRequest): boolean {
    if (isTopFrame && isWebUrl(url)) requestedUrl.current = url;
    return filterRequest(url);
  }

  function handleLoadError(event: WebViewErrorEvent): void {
    // Suppresses the library's own error view.
    event.preventDefault();
    const needsBrowserSheet = isCleartextError(event.nativeEvent);
    if (needsBrowserSheet) openWebPage(Platform.OS === 'ios' ? requestedUrl.current : event.nativeEvent.url);

    // iOS keeps the previous page after a failed navigation, and a reload would clear its form.
    if (Platform.OS === 'ios' && loadedLocation.current) {
      onLocationChange(loadedLocation.current);
      onProgress(1);
      if (!needsBrowserSheet) showToast('That didn’t go through. Check your connection and try again.');
    } else {
      onError();
    }
  }

  function reportBlankPage(): void {
    loadedLocation.current = undefined;
    onError();
  }

  function discardWebView(): void {
    setIsProcessGone(true);
    onLocationChange({ url: initialUrl, canGoBack: false });
    onError();
  }

  return (
    <View style={styles.container} onTouchStart={onInteraction}>
      {!isProcessGone && (
        <WebView
          ref={webViewRef}
          testID="web-view"
          source={{ uri: initialUrl }}
          // iOS keeps this view's cookies and storage in memory; Android deletes all cookies when it mounts.
          incognito
          allowsBackForwardNavigationGestures
          allowsInlineMediaPlayback
          originWhitelist={ALL_ORIGINS}
          onShouldStartLoadWithRequest={handleRequest}
          onOpenWindow={({ nativeEvent }) => openLink(nativeEvent.targetUrl)}
          onNavigationStateChange={({ url, canGoBack }) => {
            if (isWebUrl(url)) onLocationChange({ url, canGoBack });
          }}
          onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
          onLoad={({ nativeEvent: { url, canGoBack } }) => {
            loadedLocation.current = { url, canGoBack };
          }}
          onError={handleLoadError}
          onContentProcessDidTerminate={reportBlankPage}
          onRenderProcessGone={discardWebView}
        />
      )}
    </View>
  );
}

export const nativeInAppBrowser: InAppBrowser = { View: NativeBrowserView };

const styles = StyleSheet.create({
  container: { flex: 1 },
});
