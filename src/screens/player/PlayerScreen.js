import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from 'components/Button';
import { confirmAction } from 'components/dialog';
import { InstructorPortrait } from 'components/InstructorPortrait';
import { Row } from 'components/layout';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { CompactText, Text } from 'components/Text';
import { usePlayer, usePlayerState } from 'context/PlayerContext';
import { useAction } from 'hooks/useAction';
import { useHardwareBack } from 'hooks/useHardwareBack';
import { RADII, createStyleHook } from 'theme';
import { scaleTextStyle } from 'theme/typography';
import { hasLongName } from './hasLongName';
import { getCompletionHint } from './hints';
import { PausedPanel } from './PausedPanel';
import { getPhaseAppearance } from './phaseAppearance';
import { PlayerHeader } from './PlayerHeader';
import { RunningPanel } from './RunningPanel';

// The layout's sizes are for this window, and scale with the smaller ratio to it.
const REFERENCE_WINDOW = { width: 390, height: 844 };

// Keeps the last open state, so that the screen has content during its exit transition.
function useLastOpenPlayerState() {
  const state = usePlayerState();
  const [openState, setOpenState] = useState(state);
  if (state.session && state !== openState) setOpenState(state);
  return openState;
}

function Panel({ hasSaveFailed, ...props }) {
  const [retrySave, isSaving] = useAction(usePlayer().retrySave);
  if (hasSaveFailed) {
    return (
      <>
        <Notice
          isAlert
          tone="negative"
          icon="alert-circle"
          title="This workout isn’t saved yet"
          message="Free up some space on your phone, then try again."
        />
        <Button label="Try again" icon="refresh" isBusy={isSaving} onPress={retrySave} />
      </>
    );
  }
  return props.position.status === 'paused' ? (
    <PausedPanel {...props} />
  ) : (
    <RunningPanel {...props} />
  );
}

export function PlayerScreen() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const player = usePlayer();
  const { position, instructor, caption, isMuted, hasSaveFailed } = useLastOpenPlayerState();

  const [confirmQuit] = useAction(async () => {
    player.pause();
    const pausedPosition = player.store.getState().position;
    if (pausedPosition?.status !== 'paused') return;
    const isConfirmed = await confirmAction({
      title: 'Quit this workout?',
      message: getCompletionHint(pausedPosition),
      confirmLabel: 'Quit workout',
      cancelLabel: 'Stay',
    });
    if (isConfirmed) await player.quit();
  });
  useHardwareBack(confirmQuit);

  const scale = Math.min(width / REFERENCE_WINDOW.width, height / REFERENCE_WINDOW.height);
  const { name } = position.exercise;
  const titleScale = hasLongName(position.exercise) ? 0.75 * scale : scale;
  const { overline } = getPhaseAppearance(position);

  return (
    <Screen hasHero background="surface">
      <PlayerHeader position={position} isMuted={isMuted} scale={scale} />
      <View style={[styles.sheet, { paddingBottom: Math.max(bottom, 12) }]}>
        <Row gap={8} style={styles.caption}>
          <InstructorPortrait instructor={instructor} size={32} />
          <CompactText
            variant="label"
            numberOfLines={2}
            adjustsFontSizeToFit
            style={styles.captionText}
          >
            {caption}
          </CompactText>
        </Row>
        <View>
          {overline && (
            <CompactText
              variant="bodyStrong"
              color="primaryForeground"
              isCentered
              style={styles.overline}
            >
              {overline}
            </CompactText>
          )}
          <Text
            role="heading"
            variant="playerTitle"
            maxScale={1.1}
            isCentered
            style={scaleTextStyle('playerTitle', titleScale)}
          >
            {name}
          </Text>
        </View>
        <Panel
          hasSaveFailed={hasSaveFailed}
          position={position}
          scale={scale}
          onQuit={confirmQuit}
        />
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  sheet: {
    flex: 1,
    gap: 8,
    marginTop: -RADII.hero,
    paddingTop: 28,
    paddingHorizontal: 20,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.surface,
  },
  caption: {
    position: 'absolute',
    top: -22,
    alignSelf: 'center',
    maxWidth: '96%',
    height: 44,
    paddingLeft: 6,
    paddingRight: 16,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceRaised,
    ...shadows.card,
  },
  captionText: { flexShrink: 1 },
  overline: { textTransform: 'uppercase', letterSpacing: 1.2 },
}));
