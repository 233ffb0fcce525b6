import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useDevice } from '../../contexts';
import { useAppSelector } from '../../store/hooks';
import { selectThemeName } from '../../store/preferences/selectors';
import { themes } from '../../theme';

type Props = { children: ReactNode };

/** Applies the saved theme to the app, the status bar and native controls. */
export function AppThemeProvider({ children }: Props): ReactElement {
  const device = useDevice();
  const savedThemeName = useAppSelector(selectThemeName);
  const systemThemeName = useColorScheme() === 'light' ? 'light' : 'dark';
  const themeName =
    savedThemeName === 'system' ? systemThemeName : savedThemeName;

  useEffect(() => {
    device.setColorScheme(savedThemeName);
  }, [device, savedThemeName]);

  return (
    <ThemeProvider theme={themes[themeName]}>
      <StatusBar
        barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeProvider>
  );
}
