import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ConcentricDiscs } from 'components/Gradient';
import { Icon } from 'components/Icon';
import { Circle } from 'components/layout';
import { SegmentedRing } from 'components/rings';
import { Text } from 'components/Text';
import { useServices } from 'context/ServicesContext';
import { useIsMotionReduced } from 'hooks/useIsMotionReduced';
import { CONFETTI_COLORS } from 'theme/colors';

// Offsets from the trophy's centre. A piece without `degrees` is round.
const CONFETTI_PIECES = [
  { x: -160, y: -44 },
  { x: -124, y: -62, degrees: 45 },
  { x: -98, y: -10, degrees: 95 },
  { x: -140, y: 16 },
  { x: -70, y: -64, degrees: 10 },
  { x: -178, y: 52, degrees: 110 },
  { x: 98, y: -8 },
  { x: 138, y: -52, degrees: -30 },
  { x: 162, y: -4, degrees: 15 },
  { x: 140, y: 30 },
  { x: 78, y: -68, degrees: 55 },
  { x: 166, y: 50, degrees: -25 },
];

function Confetti() {
  return CONFETTI_PIECES.map(({ x, y, degrees }, index) => (
    <View
      key={index}
      style={[
        degrees ? styles.strip : styles.dot,
        {
          backgroundColor: CONFETTI_COLORS[index % CONFETTI_COLORS.length],
          transform: [{ translateX: x }, { translateY: y }, { rotate: `${degrees ?? 0}deg` }],
        },
      ]}
    />
  ));
}

export function SummaryHero({ session }) {
  const { health } = useServices();
  const isMotionReduced = useIsMotionReduced();
  const [scale] = useState(() => new Animated.Value(0.5));
  const isCompleted = session.status === 'completed';

  useEffect(() => {
    if (isMotionReduced) scale.setValue(1);
    else Animated.spring(scale, { toValue: 1, friction: 5, useNativeDriver: true }).start();
  }, [isMotionReduced, scale]);

  return (
    <>
      <Animated.View style={[styles.emblem, { transform: [{ scale }] }]}>
        <ConcentricDiscs sizes={[180, 280]}>
          {isCompleted && <Confetti />}
          <SegmentedRing
            size={128}
            segmentCount={session.totalItems}
            filledCount={session.completedItems}
          >
            <Circle size={100} color="onFill">
              <Icon
                name={isCompleted ? 'trophy' : 'flag'}
                size={50}
                color={isCompleted ? 'brand' : 'onPremium'}
              />
            </Circle>
          </SegmentedRing>
        </ConcentricDiscs>
      </Animated.View>
      <Text role="heading" variant="titleLarge" color="onFill" isCentered>
        {isCompleted ? 'Workout complete' : 'Stopped early'}
      </Text>
      <Text color="onFillMuted" isCentered>
        {session.workoutName} · Saved to {session.healthSynced ? health.name : 'History'}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  emblem: { marginVertical: 14 },
  dot: { position: 'absolute', width: 8, height: 8, borderRadius: 4 },
  strip: { position: 'absolute', width: 6, height: 13, borderRadius: 2 },
});
