import { ActivityIndicator } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE, createStyleHook, useTheme } from 'theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  tonal: 'primaryForeground',
  neutral: 'onSurface',
  outlined: 'onSurface',
  destructive: 'negativeForeground',
  text: 'primaryForeground',
  disabled: 'onSurfaceMuted',
};

const SIZES = {
  small: { textVariant: 'label', iconSize: 16 },
  medium: { textVariant: 'button', iconSize: 20 },
  large: { textVariant: 'title', iconSize: 26 },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const appearance = isDisabled ? 'disabled' : variant;
  const color = CONTENT_COLORS[appearance];
  const { textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[styles.button, styles[size], styles[appearance], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text variant={textVariant} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  label: { flexShrink: 1 },
  small: { minHeight: TOUCH_TARGET_SIZE, borderRadius: RADII.round },
  medium: { minHeight: 56, borderRadius: RADII.card },
  large: { minHeight: 72, borderRadius: RADII.heroCard },
  primary: { backgroundColor: colors.primaryFill, ...shadows.primary },
  tonal: { backgroundColor: colors.primaryContainer },
  neutral: { backgroundColor: colors.surfaceMuted },
  outlined: { borderWidth: 1, borderColor: colors.outlineMuted },
  destructive: { backgroundColor: colors.negativeContainer },
  text: { minHeight: TOUCH_TARGET_SIZE },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
