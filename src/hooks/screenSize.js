import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;
const MIN_REGULAR_HEIGHT = 700;
const MIN_WIDTH_WITH_COVER_IMAGE = 230;

/** False when the text is so large that a workout's name needs the width of its cover image. */
export function useCanFitCoverImage() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_WITH_COVER_IMAGE;
}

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
