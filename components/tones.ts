import type { ColorName } from '../theme';

export type Tone = 'accent' | 'warning' | 'error' | 'neutral';

export const TONE_COLORS: Record<
  Tone,
  { text: ColorName; background: ColorName }
> = {
  accent: { text: 'accentText', background: 'accentBackground' },
  warning: { text: 'warning', background: 'warningBackground' },
  error: { text: 'error', background: 'errorBackground' },
  neutral: { text: 'textSecondary', background: 'panel' },
};
