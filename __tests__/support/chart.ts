import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, pressControl } from './controls';
import { actAndFlush } from './renderApp';

export async function openLibraryChart(title = 'Test Song') {
  await openTab('Library');
  await pressButton(new RegExp(title));
  await pressButton('Open chart');
}

export async function chooseKey(key: string) {
  await pressButton(/^Key [A-G]/);
  const tile = screen.getByLabelText(new RegExp(`^${key}(,|$)`));
  await actAndFlush(() => fireEvent.press(tile));
}

export async function chooseCapo(capo: number) {
  await pressButton(/^Capo \d/);
  await pressControl('radio', new RegExp(`^Capo ${capo},`));
}

export function setSlider(label: string, value: number) {
  const slider = screen.getByLabelText(label);
  return actAndFlush(() => fireEvent(slider, 'valueChange', value));
}
