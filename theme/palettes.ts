import type { DefaultTheme } from 'styled-components/native';

const darkColors = {
  background: '#000000',
  surface: '#141617',
  panel: '#222425',
  border: '#34393B',
  divider: '#222425',
  text: '#FFFFFF',
  textSecondary: '#A3ABAD',
  accent: '#5F9EA0',
  onAccent: '#000000',
  accentText: '#7FD0D2',
  accentBackground: '#13292A',
  warning: '#DAA520',
  warningBackground: '#2B2208',
  error: '#F28B8B',
  errorBackground: '#3A0D0D',
  success: '#6CC785',
  thumb: '#FFFFFF',
  backdrop: '#000000B3',
};

export type ColorName = keyof typeof darkColors;
export type ThemeName = 'dark' | 'light';

const lightColors: Record<ColorName, string> = {
  background: '#FFFFFF',
  surface: '#F3F6F6',
  panel: '#E4E9E9',
  border: '#CDD5D6',
  divider: '#E4E9E9',
  text: '#000000',
  textSecondary: '#525D60',
  accent: '#2F7174',
  onAccent: '#FFFFFF',
  accentText: '#1B6669',
  accentBackground: '#DFF0F0',
  warning: '#7D5B00',
  warningBackground: '#FBF1D3',
  error: '#800000',
  errorBackground: '#FBE6E6',
  success: '#1D7038',
  thumb: '#2F7174',
  backdrop: '#00000073',
};

declare module 'styled-components/native' {
  interface DefaultTheme {
    name: ThemeName;
    colors: Record<ColorName, string>;
  }
}

export const themes: Record<ThemeName, DefaultTheme> = {
  dark: { name: 'dark', colors: darkColors },
  light: { name: 'light', colors: lightColors },
};

/** Drawn on `avatarColors` and on a switch track, in both themes. */
export const WHITE = '#FFFFFF';

/** Each has a contrast ratio above 4.5 with `WHITE`. */
export const avatarColors = [
  '#2F7174',
  '#573BD8',
  '#8A2C6B',
  '#1D7038',
  '#8A5A12',
  '#33569B',
  '#A23B2A',
  '#5C6B1F',
  '#6B3FA0',
  '#1B6A94',
  '#55606E',
];
