import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Gradient } from 'components/Gradient';
import { Icon } from 'components/Icon';
import { IconButton } from 'components/IconButton';
import { Circle, Row } from 'components/layout';
import { CompactText } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { usePlayer, usePlayerState } from 'context/PlayerContext';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { RADII, createStyleHook } from 'theme';
import { Countdown } from './Countdown';
import { hasLongName } from './hasLongName';
import { getSkipWarning } from './hints';
import { ItemSegments } from './ItemSegments';
import { getPhaseAppearance } from './phaseAppearance';

export const COMPACT_PLAYER_HEIGHT = 134;
export const COMPACT_PLAYER_MARGIN = 10;

function getDetailText(position, overline) {
  const { itemIndex, itemFractions, nextExercise } = position;
  const nextText = nextExercise ? `Next: ${nextExercise.name}` : (overline ?? 'Last one');
  return getSkipWarning(position) ?? `${itemIndex + 1} of ${itemFractions.length} · ${nextText}`;
}

export function CompactPlayer() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const player = usePlayer();
  const { position, hasSaveFailed } = usePlayerState();
  if (!position) return null;

  const { word, gradient, fill, controlTone, overline } = getPhaseAppearance(position);
  const isRunning = position.status === 'running';
  return (
    <View style={styles.shadow}>
      <Gradient name={gradient} style={styles.card}>
        <Row>
          <CompactText variant="titleSmall" color="onFill" style={styles.phaseWord}>
            {word}
          </CompactText>
          <CompactText
            variant={isNarrow ? 'caption' : 'label'}
            color="onFill"
            numberOfLines={2}
            style={styles.flexible}
          >
            {hasSaveFailed ? 'Not saved yet. Expand to retry.' : getDetailText(position, overline)}
          </CompactText>
          <IconButton
            label="Expand player"
            icon="expand"
            tone={controlTone}
            onPress={() => navigation.navigate('Player')}
          />
        </Row>
        <Row gap={8}>
          <Countdown
            variant="countdownCompact"
            remainingSec={position.remainingSec}
            style={styles.countdown}
          />
          <CompactText
            variant={isNarrow || hasLongName(position.exercise) ? 'label' : 'headline'}
            color="onFill"
            numberOfLines={isNarrow ? 3 : 2}
            style={styles.flexible}
          >
            {position.exercise.name}
          </CompactText>
          <Touchable
            aria-label={isRunning ? 'Pause' : 'Resume'}
            onPress={isRunning ? player.pause : player.resume}
          >
            <Circle size={48} color="onFill">
              <Icon name={isRunning ? 'pause' : 'play'} size={22} color={fill} />
            </Circle>
          </Touchable>
          <IconButton
            label="Skip"
            icon="play-skip-forward"
            tone={controlTone}
            onPress={player.skip}
          />
        </Row>
        <ItemSegments fractions={position.itemFractions} height={4} />
      </Gradient>
    </View>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  shadow: { borderRadius: RADII.heroCard, ...shadows.overlay },
  card: {
    height: COMPACT_PLAYER_HEIGHT,
    paddingTop: 8,
    paddingHorizontal: 16,
    borderRadius: RADII.heroCard,
  },
  phaseWord: { textTransform: 'uppercase', letterSpacing: 1 },
  countdown: { minWidth: 74 },
  flexible: { flex: 1 },
}));
