import { View } from 'react-native';
import { useTheme } from 'theme';

/** `fraction` is 0 to 1. Without `label`, the bar is decorative. */
export function ProgressBar({ fraction, label, height = 6, fillColor, trackColor, style }) {
  const { colors } = useTheme();
  const shape = { height, borderRadius: height / 2 };
  const percent = Math.round(fraction * 100);
  const accessibilityProps = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View
      {...accessibilityProps}
      style={[
        shape,
        { overflow: 'hidden', backgroundColor: trackColor ?? colors.outlineMuted },
        style,
      ]}
    >
      <View
        style={[shape, { width: `${percent}%`, backgroundColor: fillColor ?? colors.primaryFill }]}
      />
    </View>
  );
}
