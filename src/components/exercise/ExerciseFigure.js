import { memo, useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useServices } from 'context/ServicesContext';
import { FRAME_DURATION_MS, createFigureAnimation } from 'exerciseAnimation';
import { useIsMotionReduced } from 'hooks/useIsMotionReduced';
import { useTheme } from 'theme';

// The index follows elapsed time, so a slow phone drops frames and keeps the tempo.
function useFrameIndex(isPlaying) {
  const { clock } = useServices();
  const [frameIndex, setFrameIndex] = useState(0);
  const getElapsedMs = useEffectEvent(() => frameIndex * FRAME_DURATION_MS);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const startMs = clock.getMonotonicMs() - getElapsedMs();
    const intervalId = setInterval(() => {
      setFrameIndex(Math.round((clock.getMonotonicMs() - startMs) / FRAME_DURATION_MS));
    }, FRAME_DURATION_MS);
    return () => clearInterval(intervalId);
  }, [clock, isPlaying]);

  return frameIndex;
}

function FigureFrames({ imageKey, isPaused }) {
  const { colorScheme } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const animation = useMemo(
    () => createFigureAnimation({ imageKey, colorScheme }),
    [imageKey, colorScheme],
  );
  const frameIndex = useFrameIndex(!isPaused && !isMotionReduced);
  const paths = [...animation.scenePaths, ...animation.getFramePaths(frameIndex)];
  return (
    <Svg width="100%" height="100%" viewBox={animation.viewBox} style={StyleSheet.absoluteFill}>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </Svg>
  );
}

/** The animated demonstration, scaled to fit `style`'s box. */
export const ExerciseFigure = memo(function ExerciseFigure({
  exercise,
  isPaused,
  isSecondSide,
  style,
}) {
  // Building a new figure is the slowest part of a phase change, and must not delay its cue.
  const imageKey = useDeferredValue(exercise.imageKey);
  return (
    <View
      accessible
      role="img"
      aria-label={`${exercise.name} demonstration${isSecondSide ? ', second side' : ''}`}
      style={[style, isSecondSide && styles.mirrored]}
    >
      <FigureFrames key={imageKey} imageKey={imageKey} isPaused={isPaused} />
    </View>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
