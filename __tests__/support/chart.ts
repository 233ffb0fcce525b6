import { fireEvent, screen } from '@testing-library/react-native';
import { actAndFlush } from './renderApp';

type Role = Parameters<typeof screen.getByRole>[0];

export function press(name: string | RegExp, role: Role = 'button') {
  const control = screen.getByRole(role, { name });
  return actAndFlush(() => fireEvent.press(control));
}

export async function openLibraryChart(title = 'Test Song') {
  await press('Library', 'tab');
  await press(new RegExp(title));
  await press('Open chart');
}

export async function chooseKey(key: string) {
  await press(/^Key [A-G]/);
  const tile = screen.getByLabelText(new RegExp(`^${key}(,|$)`));
  await actAndFlush(() => fireEvent.press(tile));
}

export async function chooseCapo(capo: number) {
  await press(/^Capo \d/);
  await press(new RegExp(`^Capo ${capo},`), 'radio');
}

export function setSlider(label: string, value: number) {
  const slider = screen.getByLabelText(label);
  return actAndFlush(() => fireEvent(slider, 'valueChange', value));
}
