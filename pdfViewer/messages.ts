import type { ViewerCommand, ViewerEvent } from '../services/device/pdf/types';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** The host is a WebView or, when the page is framed, the parent window. */
export function sendEvent(event: ViewerEvent): void {
  const message = JSON.stringify(event);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(message);
  } else {
    window.parent.postMessage(message, '*');
  }
}

export function subscribeToCommands(
  listener: (command: ViewerCommand) => void,
): void {
  // Android dispatches on document without bubbling, so listen in the capture phase.
  window.addEventListener(
    'message',
    event => listener(JSON.parse(event.data)),
    { capture: true },
  );
}
