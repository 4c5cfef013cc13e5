import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { RADII, TOUCH_TARGET_SIZE, createStyleHook } from 'theme';
import { Touchable } from './Touchable';

const THUMB_SIZE = 28;
const THUMB_TRAVEL = 20;

/** Moves only when `isOn` changes, so it stays off while a permission prompt is open. */
export function Toggle({ label, isOn, onChange }) {
  const styles = useStyles();
  const thumbOffset = isOn ? THUMB_TRAVEL : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: 150,
      useNativeDriver: true,
    }).start();
  }, [thumbOffset, translateX]);

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  target: { height: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 4,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  activeTrack: { backgroundColor: colors.primaryFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.onFill,
  },
}));
