import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

import { PdfView } from '../../../../services/device/native/PdfView';
import { writeFile } from './fakeFileSystem';

const mockPostMessage = jest.fn();

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
jest.mock('../../../../services/device/pdf/viewerHtml', () => ({
  VIEWER_HTML: '<html></html>',
}));
jest.mock('react-native-webview', () => ({
  WebView: jest.fn(({ ref }) => {
    ref.current = { postMessage: mockPostMessage };
    return null;
  }),
}));

beforeEach(async () => {
  jest.clearAllMocks();
  await writeFile('/documents/files/a.pdf', '%PDF');
});

function getWebViewProps() {
  return WebView.mock.lastCall[0];
}

function getCommands(type) {
  return mockPostMessage.mock.calls
    .map(([message]) => JSON.parse(message))
    .filter(command => command.type === type);
}

function emitEvent(event) {
  return act(async () =>
    getWebViewProps().onMessage({
      nativeEvent: { data: JSON.stringify(event) },
    }),
  );
}

async function renderReadyView(props = {}) {
  const view = render(<PdfView path="a.pdf" {...props} />);
  await emitEvent({ type: 'ready' });
  return view;
}

test('sends the file once the page is ready', async () => {
  await renderReadyView();

  expect(getCommands('open')).toEqual([{ type: 'open', base64: 'JVBERg==' }]);
});

test('reports a missing file as unavailable', async () => {
  const onError = jest.fn();

  await renderReadyView({ path: 'missing.pdf', onError });

  expect(onError).toHaveBeenCalledWith('unavailable');
});

test('a speed change does not reopen the file', async () => {
  const view = await renderReadyView();

  await view.rerenderAsync(<PdfView path="a.pdf" autoScrollSpeed={20} />);

  expect(getCommands('setAutoScrollSpeed').map(({ speed }) => speed)).toEqual([
    0, 20,
  ]);
  expect(getCommands('open')).toHaveLength(1);
});

test('scrollPage sends its direction', async () => {
  const ref = createRef();
  await renderReadyView({ ref });

  ref.current.scrollPage('back');

  expect(getCommands('scrollPage')).toEqual([
    { type: 'scrollPage', direction: 'back' },
  ]);
});

test.each([
  ['onLoad', { type: 'load', pageCount: 2 }, [2]],
  ['onError', { type: 'error', error: 'password' }, ['password']],
  ['onTouchStart', { type: 'touchStart' }, []],
  ['onTap', { type: 'tap' }, []],
  ['onAutoScrollEnd', { type: 'autoScrollEnd' }, []],
  ['onEdgeReached', { type: 'edgeReached', direction: 'forward' }, ['forward']],
  ['onPedalPress', { type: 'pedalPress', direction: 'back' }, ['back']],
])('calls %s for its event', async (propName, event, expectedArguments) => {
  const callback = jest.fn();
  await renderReadyView({ [propName]: callback });

  await emitEvent(event);

  expect(callback.mock.calls).toEqual([expectedArguments]);
});

test('allows no navigation but to its own page', async () => {
  await renderReadyView();
  const { source, onShouldStartLoadWithRequest } = getWebViewProps();

  expect(onShouldStartLoadWithRequest({ url: source.baseUrl })).toBe(true);
  expect(onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(
    false,
  );
});

test('sends the file again after the system ends the web process', async () => {
  await renderReadyView();

  act(() => getWebViewProps().onContentProcessDidTerminate());
  await emitEvent({ type: 'ready' });

  expect(getCommands('open')).toHaveLength(2);
});
