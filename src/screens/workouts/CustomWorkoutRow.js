import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from 'components/Card';
import { confirmAction, showDialog } from 'components/dialog';
import { ExerciseThumbnail } from 'components/exercise/ExerciseThumbnail';
import { IconButton } from 'components/IconButton';
import { LockIcon } from 'components/IconCircle';
import { Column, Row } from 'components/layout';
import { Text } from 'components/Text';
import { showToast } from 'components/toast';
import { Touchable } from 'components/Touchable';
import { formatCount, formatMinutes } from 'format/quantities';
import { useAccess } from 'hooks/membership';
import { useCanFitCoverImage } from 'hooks/screenSize';
import { useAction } from 'hooks/useAction';
import { useWorkoutActions } from 'hooks/workouts';

const MENU_ACTIONS = [
  { value: 'edit', label: 'Edit', icon: 'pencil' },
  { value: 'delete', label: 'Delete', icon: 'trash-outline', variant: 'destructive' },
];

export function CustomWorkoutRow({ workout }) {
  const navigation = useNavigation();
  const { deleteWorkout } = useWorkoutActions();
  const hasCoverImage = useCanFitCoverImage();
  const isLocked = useAccess().isContentLocked(workout);
  const { id: workoutId, name, exercises, coverExercise, durationSec } = workout;
  const detail = `${formatCount(exercises.length, 'exercise')} · ${formatMinutes(durationSec)}`;

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: 'It disappears from all your phones. Your history keeps the times you did it.',
      confirmLabel: 'Delete workout',
    });
    if (!isConfirmed) return;
    await deleteWorkout(workoutId);
    showToast(`${name} deleted`);
  }

  const [openMenu] = useAction(async () => {
    const choice = await showDialog({ title: name, actions: MENU_ACTIONS });
    if (choice === 'edit') navigation.navigate('Builder', { workoutId });
    if (choice === 'delete') await confirmDeletion();
  });

  return (
    <Card isRow padding={12} gap={4}>
      <Touchable
        aria-label={`${name}, ${detail}${isLocked ? ', locked' : ''}`}
        onPress={() => navigation.navigate('Preview', { workoutId })}
        style={styles.summary}
      >
        <Row gap={hasCoverImage ? 12 : 4}>
          <Column>
            {hasCoverImage && <ExerciseThumbnail exercise={coverExercise} size={64} />}
            {isLocked && <LockIcon size={24} style={hasCoverImage && styles.lock} />}
          </Column>
          <Column isFlexible>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="bodySmall" color="onSurfaceMuted">
              {detail}
            </Text>
          </Column>
        </Row>
      </Touchable>
      <IconButton
        label={`Options for ${name}`}
        icon="ellipsis-horizontal"
        tone="plain"
        onPress={openMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  lock: { position: 'absolute', top: -4, left: -4 },
});
