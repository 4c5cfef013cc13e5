import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;
const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone, and on any phone with large text. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** True on a small phone, and on any phone with large text. */
export function useIsShortScreen() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
