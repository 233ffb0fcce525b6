import { fireEvent, screen } from '@testing-library/react-native';
import { assertNoRawText } from './assertNoRawText';
import { actAndFlush } from './renderApp';

type Role = Parameters<typeof screen.getByRole>[0];

/** Presses the last control with `name`, which is the one in a sheet if a sheet is open. */
export function pressControl(role: Role, name: string | RegExp): Promise<void> {
  assertNoRawText(screen.UNSAFE_root);
  const control = screen.getAllByRole(role, { name }).at(-1)!;
  return actAndFlush(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export function enterText(label: string, text: string): Promise<void> {
  const input = screen.getByLabelText(label);
  return actAndFlush(() => fireEvent.changeText(input, text));
}
