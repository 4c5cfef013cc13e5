import { ScrollView, StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { ExerciseFigure } from 'components/exercise/ExerciseFigure';
import { ExerciseSteps } from 'components/exercise/ExerciseSteps';
import { Row } from 'components/layout';
import { CompactText } from 'components/Text';
import { usePlayer } from 'context/PlayerContext';
import { getCompletionHint, getSkipWarning } from './hints';

export function PausedPanel({ position, scale, onQuit }) {
  const player = usePlayer();
  const { exercise, isSecondSide } = position;
  const isFullSize = scale >= 0.9;
  const secondarySize = isFullSize ? 'medium' : 'small';
  return (
    <>
      <ScrollView style={styles.flexible} contentContainerStyle={styles.technique}>
        {isFullSize && (
          <ExerciseFigure
            exercise={exercise}
            isSecondSide={isSecondSide}
            isPaused
            style={styles.figure}
          />
        )}
        <ExerciseSteps exercise={exercise} textVariant="bodySmall" gap={4} />
      </ScrollView>
      <CompactText variant="caption" color="onSurfaceMuted" numberOfLines={2} isCentered>
        {getSkipWarning(position) ?? getCompletionHint(position)}
      </CompactText>
      <Button
        label="Resume"
        icon="play"
        size={isFullSize ? 'large' : 'medium'}
        onPress={player.resume}
      />
      <Row gap={8}>
        <Button
          label="Quit"
          icon="close"
          variant="destructive"
          size={secondarySize}
          onPress={onQuit}
          style={styles.flexible}
        />
        <Button
          label="Skip"
          icon="play-skip-forward"
          variant="neutral"
          size={secondarySize}
          onPress={player.skip}
          style={styles.flexible}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  technique: { flexGrow: 1, justifyContent: 'center', gap: 4 },
  figure: { flexGrow: 1, minHeight: 72 },
});
