import { useNavigation } from '@react-navigation/native';
import { ExerciseDisc } from 'components/exercise/ExerciseThumbnail';
import { Flame } from 'components/Flame';
import { ConcentricDiscs, Gradient } from 'components/Gradient';
import { Icon } from 'components/Icon';
import { Column, Row } from 'components/layout';
import { SegmentedRing } from 'components/rings';
import { CompactText, Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { usePlayerState } from 'context/PlayerContext';
import { formatCount, formatDuration } from 'format/quantities';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { useDailyChallenge } from 'hooks/workouts';
import { RADII, TOUCH_TARGET_SIZE, createStyleHook } from 'theme';

const ACTIONS = {
  start: { label: 'Start', icon: 'play', iconColor: 'brand', textColor: 'brand' },
  open: { label: 'Open', icon: 'stopwatch', iconColor: 'brand', textColor: 'brand' },
  done: {
    label: 'Done today',
    icon: 'checkmark-circle',
    iconColor: 'onFillPositive',
    textColor: 'onFill',
  },
};

function selectAction({ isRunning, isDoneToday }) {
  if (isRunning) return ACTIONS.open;
  return isDoneToday ? ACTIONS.done : ACTIONS.start;
}

export function ChallengeCard({ streakDayCount, isDoneToday }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { id: workoutId, name, exercises, coverExercise, durationSec } = useDailyChallenge();
  const runningItemCount = usePlayerState(({ session, position }) =>
    session?.workoutId === workoutId ? position.completedItems : null,
  );
  const isRunning = runningItemCount !== null;
  const action = selectAction({ isRunning, isDoneToday });
  const ringSize = isNarrow ? 104 : 152;

  return (
    <Touchable
      aria-label={`Daily challenge, ${name}, ${streakDayCount}-day streak, ${action.label}`}
      onPress={() =>
        isRunning ? navigation.navigate('Player') : navigation.navigate('Preview', { workoutId })
      }
      style={styles.card}
    >
      <Gradient name="primary" style={styles.gradient}>
        <Column isFlexible gap={2}>
          <CompactText variant="overline" color="onFillMuted">
            Daily challenge
          </CompactText>
          <Text
            variant={isNarrow ? 'title' : 'titleLarge'}
            color="onFill"
            maxScale={1.2}
            numberOfLines={2}
            adjustsFontSizeToFit
          >
            {name}
          </Text>
          <Text variant="bodySmall" color="onFillMuted">
            {formatCount(exercises.length, 'exercise')} · {formatDuration(durationSec)}
          </Text>
          <Row gap={6} style={styles.streak}>
            <Flame height={18} isActive={streakDayCount > 0} />
            <CompactText variant="label" color="onFill">
              {streakDayCount}-day streak
            </CompactText>
          </Row>
          <Row gap={8} style={[styles.action, action === ACTIONS.done && styles.doneAction]}>
            <Icon name={action.icon} color={action.iconColor} />
            <CompactText variant="button" color={action.textColor}>
              {action.label}
            </CompactText>
          </Row>
        </Column>
        <ConcentricDiscs sizes={[ringSize + 44, ringSize + 108]}>
          <SegmentedRing
            size={ringSize}
            segmentCount={exercises.length}
            filledCount={runningItemCount ?? (isDoneToday ? exercises.length : 0)}
          >
            <ExerciseDisc exercise={coverExercise} size={ringSize * 0.84} />
          </SegmentedRing>
        </ConcentricDiscs>
      </Gradient>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  card: { borderRadius: RADII.heroCard, ...shadows.primary },
  gradient: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 20,
    paddingRight: 14,
    borderRadius: RADII.heroCard,
  },
  streak: { marginTop: 8, marginBottom: 18 },
  action: {
    alignSelf: 'flex-start',
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 28,
    borderRadius: RADII.round,
    backgroundColor: colors.onFill,
  },
  doneAction: { paddingHorizontal: 12, backgroundColor: colors.overlayFill },
}));
