import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

import type { PdfViewProps, ViewerCommand, ViewerEvent } from './types';

/** Must keep its identity between renders. */
type ViewerHost = {
  postMessage: (message: string) => void;
  readBase64: (path: string) => Promise<string>;
};

type PdfViewer = {
  handleMessage: (message: string) => void;
  isZoomed: boolean;
};

function sendCommand(host: ViewerHost, command: ViewerCommand): void {
  host.postMessage(JSON.stringify(command));
}

/** Translates between `props` and the messages of the page that `host` shows. */
export function usePdfViewer(props: PdfViewProps, host: ViewerHost): PdfViewer {
  const { path, autoScrollSpeed = 0, ref } = props;
  // The page loads again after the system ends its process.
  const [pageLoadCount, setPageLoadCount] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const reportUnavailable = useEffectEvent(() =>
    props.onError?.('unavailable'),
  );

  useEffect(() => {
    let isCurrent = true;
    if (pageLoadCount > 0) {
      host.readBase64(path).then(
        base64 => isCurrent && sendCommand(host, { type: 'open', base64 }),
        () => isCurrent && reportUnavailable(),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [host, pageLoadCount, path]);

  useEffect(() => {
    if (pageLoadCount > 0) {
      sendCommand(host, { type: 'setAutoScrollSpeed', speed: autoScrollSpeed });
    }
  }, [host, pageLoadCount, autoScrollSpeed]);

  useImperativeHandle(
    ref,
    () => ({
      scrollPage: direction =>
        sendCommand(host, { type: 'scrollPage', direction }),
    }),
    [host],
  );

  function handleMessage(message: string): void {
    const event: ViewerEvent = JSON.parse(message);
    switch (event.type) {
      case 'ready':
        return setPageLoadCount(count => count + 1);
      case 'zoom':
        return setIsZoomed(event.isZoomed);
      case 'load':
        return props.onLoad?.(event.pageCount);
      case 'error':
        return props.onError?.(event.error);
      case 'touchStart':
        return props.onTouchStart?.();
      case 'tap':
        return props.onTap?.();
      case 'autoScrollEnd':
        return props.onAutoScrollEnd?.();
      case 'edgeReached':
        return props.onEdgeReached?.(event.direction);
      case 'pedalPress':
        return props.onPedalPress?.(event.direction);
    }
  }

  return { handleMessage, isZoomed };
}
