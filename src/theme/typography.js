import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Inter400: Inter_400Regular,
  Inter500: Inter_500Medium,
  Inter600: Inter_600SemiBold,
  Inter700: Inter_700Bold,
  Inter800: Inter_800ExtraBold,
};

function createTextStyle(fontSize, lineHeight, weight, overrides) {
  const letterSpacing = fontSize >= 18 ? -0.02 * fontSize : 0;
  return { fontFamily: `Inter${weight}`, fontSize, lineHeight, letterSpacing, ...overrides };
}

const TABULAR_DIGITS = { fontVariant: ['tabular-nums'], letterSpacing: 0 };

export const TEXT_STYLES = StyleSheet.create({
  // A line height below Inter's own 1.21 clips the top of the digits on iOS.
  countdown: createTextStyle(192, 232, 800, TABULAR_DIGITS),
  countdownCompact: createTextStyle(56, 64, 800, TABULAR_DIGITS),
  phase: createTextStyle(44, 52, 800, { textTransform: 'uppercase', letterSpacing: 3 }),
  playerTitle: createTextStyle(40, 46, 800),
  display: createTextStyle(32, 38, 800),
  titleLarge: createTextStyle(28, 34, 800),
  title: createTextStyle(24, 30, 700),
  titleSmall: createTextStyle(20, 26, 700),
  headline: createTextStyle(18, 24, 700),
  button: createTextStyle(16, 22, 700),
  bodyStrong: createTextStyle(16, 22, 600),
  bodyMedium: createTextStyle(16, 22, 500),
  body: createTextStyle(16, 24, 400),
  label: createTextStyle(14, 20, 600),
  bodySmall: createTextStyle(14, 20, 400),
  caption: createTextStyle(12, 16, 500),
  captionStrong: createTextStyle(12, 16, 700),
  overline: createTextStyle(12, 16, 700, { textTransform: 'uppercase', letterSpacing: 0.8 }),
});

export function scaleTextStyle(variant, scale) {
  const { fontSize, lineHeight } = TEXT_STYLES[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

const MAX_SCALED_FONT_SIZE = 36;

/** Text follows the system's `fontScale` up to `maxScale`, and stops at MAX_SCALED_FONT_SIZE. */
export function getTextScale({ fontSize, fontScale, maxScale = 2 }) {
  return Math.min(fontScale, maxScale, Math.max(1, MAX_SCALED_FONT_SIZE / fontSize));
}
