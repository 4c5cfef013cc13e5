import { Text as NativeText, StyleSheet } from 'react-native';
import { createStyleHook, useTheme } from 'theme';
import { TEXT_STYLES, getTextScale } from 'theme/typography';

/** `variant` is a key of TEXT_STYLES, and `color` a colour token. `maxScale` caps large text. */
export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  maxScale,
  style,
  ...props
}) {
  const { fontScale } = useTheme();
  const colorStyles = useColorStyles();
  const { fontSize, lineHeight } = StyleSheet.flatten([TEXT_STYLES[variant], style]);
  // Android's maxFontSizeMultiplier leaves the line height uncapped, so both are scaled here.
  const scale = getTextScale({ fontSize, fontScale, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        TEXT_STYLES[variant],
        colorStyles[color],
        isCentered && styles.centered,
        style,
        scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
        // iOS cannot shrink a fixed line height, and reduces the font to its minimum trying to.
        props.adjustsFontSizeToFit && { lineHeight: null },
      ]}
      {...props}
    />
  );
}

/** Text inside a shape of fixed size, such as a day circle or a tab, which can grow only a little. */
export function CompactText(props) {
  return <Text maxScale={1.2} numberOfLines={1} {...props} />;
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

const useColorStyles = createStyleHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([token, color]) => [token, { color }])),
);
