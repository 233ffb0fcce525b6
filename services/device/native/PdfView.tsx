import { readFile } from '@dr.pogodin/react-native-fs';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PdfViewProps } from '../pdf/types';
import { usePdfViewer } from '../pdf/usePdfViewer';
import { VIEWER_HTML } from '../pdf/viewerHtml';
import { getAbsolutePath } from './files';

/** Gives the page an origin for its worker. The .invalid domain never resolves. */
const BASE_URL = 'https://pdf-viewer.invalid/';
const SOURCE = { html: VIEWER_HTML, baseUrl: BASE_URL };

export function PdfView(props: PdfViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [restartCount, setRestartCount] = useState(0);
  const [host] = useState(() => ({
    postMessage: (message: string) => webViewRef.current?.postMessage(message),
    readBase64: (path: string) => readFile(getAbsolutePath(path), 'base64'),
  }));
  const { handleMessage, isZoomed } = usePdfViewer(props, host);
  const restartWebView = (): void => setRestartCount(count => count + 1);

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={SOURCE}
      style={styles.webView}
      // A URL outside originWhitelist would open in the browser instead of being blocked.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === BASE_URL}
      onMessage={event => handleMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
      // Android: a zoomed page pans sideways instead of swiping to the next song.
      nestedScrollEnabled={isZoomed}
      // The page implements its own zoom.
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      bounces={false}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
