import { Text as NativeText } from 'react-native';
import { useTheme } from 'theme';
import { TEXT_STYLES } from 'theme/typography';

// Text follows the system's size up to 200%, and stops growing at this size.
const MAX_SCALED_FONT_SIZE = 36;

/** `variant` is a key of TEXT_STYLES, and `color` a colour token. */
export function Text({ variant = 'body', color = 'onSurface', isCentered, style, ...props }) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, Math.min(2, MAX_SCALED_FONT_SIZE / textStyle.fontSize))}
      style={[textStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

/** Text inside a shape of fixed size, such as a day circle or a tab, which can grow only a little. */
export function CompactText(props) {
  return <Text maxFontSizeMultiplier={1.2} numberOfLines={1} {...props} />;
}
