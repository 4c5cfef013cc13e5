import { ExerciseFigure } from 'components/exercise/ExerciseFigure';
import { ExerciseThumbnail } from 'components/exercise/ExerciseThumbnail';
import { Icon } from 'components/Icon';
import { Circle, Row } from 'components/layout';
import { CompactText } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { usePlayer } from 'context/PlayerContext';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { RADII, TOUCH_TARGET_SIZE, createStyleHook } from 'theme';
import { hasLongName } from './hasLongName';
import { getSkipWarning } from './hints';
import { getPhaseAppearance } from './phaseAppearance';

function NextExerciseRow({ exercise, scale }) {
  const styles = useStyles();
  return (
    <Row accessible gap={10 * scale} style={[styles.next, { height: 52 * scale }]}>
      <CompactText variant="overline" color="onSurfaceMuted">
        Next
      </CompactText>
      <CompactText
        variant={scale < 0.9 || (exercise && hasLongName(exercise)) ? 'label' : 'titleSmall'}
        adjustsFontSizeToFit
        style={styles.flexible}
      >
        {exercise?.name ?? 'The finish line'}
      </CompactText>
      {exercise && <ExerciseThumbnail exercise={exercise} size={52 * scale - 8} />}
    </Row>
  );
}

function SideControl({ label, icon, scale, onPress }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.sideControl}>
      <Circle size={Math.max(TOUCH_TARGET_SIZE, 64 * scale)} color="surfaceMuted">
        <Icon name={icon} size={24} />
      </Circle>
      <CompactText variant="captionStrong" color="onSurfaceMuted">
        {label}
      </CompactText>
    </Touchable>
  );
}

export function RunningPanel({ position, scale, onQuit }) {
  const styles = useStyles();
  const player = usePlayer();
  const { exercise, nextExercise, isSecondSide, phaseKind, status } = position;
  const skipWarning = status === 'running' && getSkipWarning(position);
  useAnnouncement(skipWarning);
  return (
    <>
      <ExerciseFigure
        exercise={exercise}
        isSecondSide={isSecondSide}
        isPaused={status !== 'running'}
        style={styles.flexible}
      />
      {phaseKind === 'work' && <NextExerciseRow exercise={nextExercise} scale={scale} />}
      {skipWarning && (
        <CompactText
          role="alert"
          variant="captionStrong"
          color="secondaryForeground"
          numberOfLines={2}
          isCentered
        >
          {skipWarning}
        </CompactText>
      )}
      <Row gap={36 * scale} style={styles.controls}>
        <SideControl label="Quit" icon="close" scale={scale} onPress={onQuit} />
        <Touchable aria-label="Pause" onPress={player.pause}>
          <Circle size={88 * scale} color={getPhaseAppearance(position).fill}>
            <Icon name="pause" size={40 * scale} color="onFill" />
          </Circle>
        </Touchable>
        <SideControl label="Skip" icon="play-skip-forward" scale={scale} onPress={player.skip} />
      </Row>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  flexible: { flex: 1 },
  next: {
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
  controls: { alignItems: 'flex-start', justifyContent: 'center', marginTop: 4 },
  sideControl: { alignItems: 'center', gap: 4, paddingTop: 10 },
}));
