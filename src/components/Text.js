import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'theme';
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
  const { colors, fontScale } = useTheme();
  const { fontSize, lineHeight, ...textStyle } = {
    ...TEXT_STYLES[variant],
    ...StyleSheet.flatten(style),
  };
  // Android's maxFontSizeMultiplier leaves the line height uncapped, so both are scaled here.
  const scale = getTextScale({ fontSize, fontScale, maxScale });
  return (
    <NativeText
      allowFontScaling={false}
      style={{
        color: colors[color],
        textAlign: isCentered ? 'center' : undefined,
        ...textStyle,
        fontSize: fontSize * scale,
        // iOS cannot shrink a fixed line height, and reduces the font to its minimum trying to.
        lineHeight: props.adjustsFontSizeToFit ? undefined : lineHeight * scale,
      }}
      {...props}
    />
  );
}

/** Text inside a shape of fixed size, such as a day circle or a tab, which can grow only a little. */
export function CompactText(props) {
  return <Text maxScale={1.2} numberOfLines={1} {...props} />;
}
