import { CHALLENGE_WORKOUT_ID, LEVEL_LABELS, calculateCalories } from '@quickfire/domain';
import { ExerciseDisc } from 'components/exercise/ExerciseThumbnail';
import { ConcentricDiscs } from 'components/Gradient';
import { BackButton } from 'components/headers';
import { Column, Row } from 'components/layout';
import { Statistics } from 'components/Statistics';
import { Text } from 'components/Text';
import { formatDuration, pluralizeNoun } from 'format/quantities';
import { useProfile } from 'hooks/profile';
import { useCanFitCoverImage, useIsNarrowScreen } from 'hooks/screenSize';
import { RADII, createStyleHook } from 'theme';

function getOverline({ id, planDay, level }) {
  if (id === CHALLENGE_WORKOUT_ID) return 'Daily challenge';
  if (planDay) return `Your plan · Day ${planDay.dayIndex}`;
  return level ? LEVEL_LABELS[level] : 'My workout';
}

export function PreviewHero({ workout }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const hasCoverImage = useCanFitCoverImage();
  const { weightKg } = useProfile();
  const { name, exercises, coverExercise, workSec, restSec, durationSec } = workout;
  const kcal = calculateCalories({
    items: exercises.map(({ met }) => ({ met, activeSec: workSec })),
    weightKg,
  });
  return (
    <>
      <Row gap={8}>
        <Column isFlexible>
          <Row>
            <BackButton tone="overlay" />
          </Row>
          <Column style={styles.text}>
            <Text variant="overline" color="onFillMuted">
              {getOverline(workout)}
            </Text>
            <Text role="heading" variant={isNarrow ? 'title' : 'display'} color="onFill">
              {name}
            </Text>
            <Text variant="bodySmall" color="onFillMuted">
              {workSec} s work · {restSec > 0 ? `${restSec} s rest` : 'no rest'}
            </Text>
          </Column>
        </Column>
        {hasCoverImage && (
          <ConcentricDiscs sizes={[180, 250]}>
            <ExerciseDisc exercise={coverExercise} size={isNarrow ? 104 : 132} />
          </ConcentricDiscs>
        )}
      </Row>
      <Statistics
        isOnGradient
        items={[
          { label: 'Total time', value: formatDuration(durationSec) },
          { label: pluralizeNoun(exercises.length, 'Exercise'), value: exercises.length },
          { label: 'Est. kcal', value: kcal },
        ]}
        style={styles.statistics}
      />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  text: { marginTop: 14, marginLeft: 4 },
  statistics: {
    marginTop: 16,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.overlayFill,
  },
}));
