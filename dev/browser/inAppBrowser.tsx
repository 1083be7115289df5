import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { BrowserViewProps, InAppBrowser } from '../../src/services/inAppBrowser';

const FRAME_STYLE = { flex: 1, border: 0, backgroundColor: 'white' };

/** A cross-origin frame hides its URL and history, so Back and Retry both return to `initialUrl`. */
function FrameBrowserView({
  ref,
  initialUrl,
  onLocationChange,
  onProgress,
  onInteraction,
  onError,
}: BrowserViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const loadCount = useRef(0);
  const [frameKey, setFrameKey] = useState(0);

  function resetFrame(): void {
    loadCount.current = 0;
    setFrameKey(frameKey + 1);
  }

  function reportLoad(): void {
    loadCount.current += 1;
    onLocationChange({ url: initialUrl, canGoBack: loadCount.current > 1 });
    onProgress(1);
    // A frame fires `load` for the browser's error page too.
    if (!navigator.onLine) onError();
  }

  useImperativeHandle(ref, () => ({ goBack: resetFrame, reloadPage: resetFrame }));

  useEffect(() => {
    function reportFrameFocus(): void {
      if (document.activeElement === frameRef.current) onInteraction();
    }
    window.addEventListener('blur', reportFrameFocus);
    return () => window.removeEventListener('blur', reportFrameFocus);
  }, [onInteraction]);

  return (
    <iframe
      key={frameKey}
      ref={frameRef}
      title="Application page"
      src={initialUrl}
      sandbox="allow-forms allow-popups allow-same-origin allow-scripts"
      style={FRAME_STYLE}
      onLoad={reportLoad}
    />
  );
}

export const frameInAppBrowser: InAppBrowser = { View: FrameBrowserView };
