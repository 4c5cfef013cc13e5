import { LEVEL_LABELS } from '@quickfire/domain';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { findExercise } from 'catalog/exercises';
import { MUSCLE_GROUP_LABELS } from 'catalog/labels';
import { Card } from 'components/Card';
import { ExerciseFigure } from 'components/exercise/ExerciseFigure';
import { ExerciseSteps } from 'components/exercise/ExerciseSteps';
import { ScreenHeader, SectionHeader } from 'components/headers';
import { Row } from 'components/layout';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Tag } from 'components/Tag';

export function ExerciseScreen({ route }) {
  const isFocused = useIsFocused();
  const exercise = findExercise(route.params.exerciseId);
  return (
    <Screen header={<ScreenHeader title={exercise.name} />}>
      <ScrollContent>
        <Card>
          <ExerciseFigure exercise={exercise} isPaused={!isFocused} style={styles.figure} />
          <Row gap={8} style={styles.tags}>
            <Tag tone="primary" label={MUSCLE_GROUP_LABELS[exercise.muscleGroup]} />
            <Tag tone="muted" label={LEVEL_LABELS[exercise.difficulty]} />
            {!exercise.hasJumps && <Tag tone="muted" label="No jumps" />}
            {exercise.sideSwitch && <Tag tone="muted" label="Switches sides" />}
            {exercise.needsWall && <Tag tone="muted" label="Needs a wall" />}
          </Row>
        </Card>
        <SectionHeader title="How to do it" />
        <Card>
          <ExerciseSteps exercise={exercise} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figure: { aspectRatio: 1.1 },
  tags: { flexWrap: 'wrap', justifyContent: 'center' },
});
