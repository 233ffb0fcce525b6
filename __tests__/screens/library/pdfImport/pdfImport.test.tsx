import { fireEvent, screen } from '@testing-library/react-native';
import {
  dropRequest,
  limitFault,
  respondWithError,
} from '../../../../dev/fakeServer';
import { openTab, pressButton, pressControl } from '../../../support/controls';
import { renderApp } from '../../../support/renderApp';
import { TestTeam } from '../../../support/TestTeam';

async function renderLibrary(content: string | null = '%PDF-1.7') {
  const team = new TestTeam();
  team.db.extractedText = '{title: Dawn}\n{key: G}\n[G]Morning has broken';
  const app = await renderApp(team, team.member);
  app.device.documentPicker.selection = [{ name: 'dawn.pdf', content }];
  await openTab('Library');
  return app;
}

test('cancelling the picker stays in Library', async () => {
  const app = await renderLibrary();
  app.device.documentPicker.selection = [];

  await pressButton('Import PDF');

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('nothing is uploaded before Continue', async () => {
  const app = await renderLibrary();

  await pressButton('Import PDF');

  expect(screen.getByText('dawn.pdf · 2 pages · 1 KB')).toBeOnTheScreen();
  expect(app.connection.requestLog.join()).not.toContain('/pdf');
});

test('a file that cannot be read is refused', async () => {
  await renderLibrary(null);

  await pressButton('Import PDF');

  expect(screen.getByText(/This file couldn't be read/)).toBeOnTheScreen();
});

test('offline, Keep as PDF chart is preselected', async () => {
  const app = await renderLibrary();
  await app.setConnected(false);

  await pressButton('Import PDF');

  expect(screen.getByRole('radio', { name: /^Keep as PDF/ })).toBeChecked();
});

test('a failed extraction can be retried', async () => {
  const app = await renderLibrary();
  await pressButton('Import PDF');
  app.connection.fault = limitFault('POST /pdf/extract', dropRequest);
  await pressButton('Continue');
  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);

  app.connection.fault = null;
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a PDF whose upload failed is listed among the unsent changes', async () => {
  const app = await renderLibrary();
  app.connection.fault = limitFault(
    /POST \/songs\/.*\/pdf/,
    respondWithError(422, { code: 'pdf_too_complex', message: 'Too complex.' }),
  );
  await pressButton('Import PDF');
  await pressControl('radio', /^Keep as PDF/);
  await pressButton('Continue');
  await pressButton('Original key');
  fireEvent(
    screen.getAllByLabelText('Original key').at(-1)!,
    'valueChange',
    'G',
  );
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('Back');

  await openTab('Profile');
  await pressButton(/^Unsent changes/);

  expect(screen.getByRole('button', { name: /PDF upload/ })).toHaveTextContent(
    /Too complex/,
  );
});
