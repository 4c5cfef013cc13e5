import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'theme';
import { Circle } from './layout';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** `name` is a key of the theme's gradients. */
export function Gradient({ name, style, ...props }) {
  const { gradients } = useTheme();
  return (
    <LinearGradient
      colors={gradients[name]}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={[styles.gradient, style]}
      {...props}
    />
  );
}

/** Draws translucent discs of the given `sizes` behind `children`, for use on a Gradient. */
export function ConcentricDiscs({ sizes, style, children }) {
  return (
    <View style={[styles.discs, style]}>
      {sizes.map((size) => (
        <Circle key={size} size={size} color="overlayDisc" style={styles.disc} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  gradient: { overflow: 'hidden' },
  discs: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: { position: 'absolute' },
});
