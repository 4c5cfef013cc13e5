import { Pressable, StyleSheet } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE = 24;

// Shared by all instances: the first tap often replaces the control, and the second would land on
// whichever one took its position, such as Skip after Pause.
let previousTap = { timeMs: -Infinity, pageX: 0, pageY: 0 };

function isSecondTap({ pageX, pageY }) {
  const timeMs = performance.now();
  const isRepeated =
    timeMs - previousTap.timeMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) < DOUBLE_TAP_DISTANCE;
  if (!isRepeated) previousTap = { timeMs, pageX, pageY };
  return isRepeated;
}

/** A Pressable that dims while pressed. A double tap counts once, unless `isRepeatable`. */
export function Touchable({ role = 'button', isRepeatable, onPress, style, ...props }) {
  function handlePress(event) {
    if (isRepeatable || !isSecondTap(event.nativeEvent)) onPress();
  }
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
