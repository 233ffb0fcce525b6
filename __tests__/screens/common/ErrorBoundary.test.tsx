import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { ErrorBoundary } from '../../../screens/common/ErrorBoundary';
import { themes } from '../../../theme';

test('a render error shows a screen from which the app reopens', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function FailingScreen() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>Home</Text>;
  }
  render(
    <ThemeProvider theme={themes.dark}>
      <ErrorBoundary onError={() => {}}>
        <FailingScreen />
      </ErrorBoundary>
    </ThemeProvider>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Reopen Psalmkey' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
