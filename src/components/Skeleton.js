import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useIsMotionReduced } from 'hooks/useIsMotionReduced';
import { RADII, createStyleHook, useTheme } from 'theme';
import { Column } from './layout';

const HIGHLIGHT_DURATION_MS = 1200;

/** Loading blocks of the given `heights`, crossed by a highlight. */
export function Skeleton({ heights }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const animation = Animated.loop(
      Animated.timing(progress, {
        toValue: 1,
        duration: HIGHLIGHT_DURATION_MS,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return animation.stop;
  }, [isMotionReduced, progress]);

  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [-width, width] });
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={12}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]}>
          <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
            <LinearGradient
              colors={[colors.surfaceMuted, colors.outlineMuted, colors.surfaceMuted]}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 0 }}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      ))}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  block: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.surfaceMuted },
}));
