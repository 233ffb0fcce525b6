import { useWindowDimensions } from 'react-native';

/** The window for which the tools' large displays are sized. */
const REFERENCE_WINDOW = { width: 390, height: 800 };
const MIN_SCALE = 0.62;
const MAX_SCALE = 1.5;

/** Returns the factor by which a display is scaled to keep its controls on screen. */
export function useToolScale(): number {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(
    width / REFERENCE_WINDOW.width,
    height / REFERENCE_WINDOW.height,
  );
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}
