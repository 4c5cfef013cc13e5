import { LEVEL_LABELS } from '@quickfire/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MUSCLE_GROUP_LABELS } from 'catalog/labels';
import { Card } from 'components/Card';
import { ExerciseThumbnail } from 'components/exercise/ExerciseThumbnail';
import { LockIcon } from 'components/IconCircle';
import { Column } from 'components/layout';
import { CompactText, Text } from 'components/Text';
import { formatMinutes } from 'format/quantities';
import { useAccess } from 'hooks/membership';
import { RADII } from 'theme';
import { THUMBNAIL_TINTS } from 'theme/colors';

export function LibraryCard({ workout }) {
  const navigation = useNavigation();
  const { isContentLocked, requireAccess } = useAccess();
  const { id: workoutId, name, focus, level, coverExercise, durationSec } = workout;
  const isLocked = isContentLocked(workout);
  const levelLabel = LEVEL_LABELS[level];
  const detail = `${MUSCLE_GROUP_LABELS[focus]} · ${formatMinutes(durationSec)}`;
  return (
    <Card
      aria-label={`${name}, ${detail}, ${levelLabel}${isLocked ? ', locked' : ''}`}
      padding={0}
      gap={0}
      onPress={() => requireAccess(workout, () => navigation.navigate('Preview', { workoutId }))}
      style={styles.card}
    >
      <ExerciseThumbnail
        exercise={coverExercise}
        size={112}
        style={[styles.picture, { backgroundColor: THUMBNAIL_TINTS[focus] }]}
      />
      {isLocked && <LockIcon style={styles.lock} />}
      <Column gap={1} style={styles.text}>
        <Text variant="bodyStrong" maxScale={1.5}>
          {name}
        </Text>
        <Text variant="caption" color="onSurfaceMuted">
          {detail}
        </Text>
        <CompactText variant="caption" color="primaryForeground">
          {levelLabel}
        </CompactText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  picture: {
    width: '100%',
    borderRadius: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lock: { position: 'absolute', top: 8, left: 8 },
  text: { paddingHorizontal: 12, paddingVertical: 10 },
});
