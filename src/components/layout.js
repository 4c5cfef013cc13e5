import { StyleSheet, View } from 'react-native';
import { useTheme } from 'theme';

/** A horizontal stack with vertically centred children. `isFlexible` fills the parent's free space. */
export function Row({ gap = 12, isFlexible, style, ...props }) {
  return <View style={[styles.row, { gap }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Column({ gap = 0, isFlexible, isCentered, style, ...props }) {
  return (
    <View
      style={[{ gap }, isFlexible && styles.flexible, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

/** `color` is a colour token. */
export function Circle({ size, color, style, ...props }) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[color],
  };
  return <View style={[styles.centered, shape, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
