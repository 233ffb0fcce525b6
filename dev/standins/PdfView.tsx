import { fromByteArray } from 'base64-js';
import {
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';

import type { PdfViewProps } from '../../services/device/pdf/types';
import { usePdfViewer } from '../../services/device/pdf/usePdfViewer';
import { VIEWER_HTML } from '../../services/device/pdf/viewerHtml';
import { files } from './files';

// A frame is transparent only if its color scheme matches that of its page.
const FRAME_STYLE: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 'none',
  colorScheme: 'light',
};

export function PdfView(props: PdfViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [host] = useState(() => ({
    postMessage: (message: string) =>
      frameRef.current?.contentWindow?.postMessage(message, '*'),
    readBase64: async (path: string) =>
      fromByteArray(await files.readBytes(path)),
  }));
  const handleMessage = useEffectEvent(usePdfViewer(props, host).handleMessage);

  useLayoutEffect(() => {
    function handleWindowMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        handleMessage(event.data);
      }
    }
    window.addEventListener('message', handleWindowMessage);
    return () => window.removeEventListener('message', handleWindowMessage);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title="PDF chart"
      sandbox="allow-scripts"
      srcDoc={VIEWER_HTML}
      style={FRAME_STYLE}
    />
  );
}
