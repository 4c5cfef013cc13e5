import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from 'components/Gradient';
import { IconButton } from 'components/IconButton';
import { Column, Row } from 'components/layout';
import { CompactText, Text } from 'components/Text';
import { usePlayer } from 'context/PlayerContext';
import { formatDuration } from 'format/quantities';
import { useCloseScreen } from 'hooks/useCloseScreen';
import { PAGE_MARGIN, RADII } from 'theme';
import { scaleTextStyle } from 'theme/typography';
import { Countdown } from './Countdown';
import { ItemSegments } from './ItemSegments';
import { getPhaseAppearance } from './phaseAppearance';

export function PlayerHeader({ position, isMuted, scale }) {
  const { top } = useSafeAreaInsets();
  const closeScreen = useCloseScreen();
  const { toggleMute } = usePlayer();
  const { word, gradient, controlTone } = getPhaseAppearance(position);
  const { itemIndex, itemFractions, remainingSec, totalRemainingSec } = position;
  return (
    <Gradient name={gradient} style={[styles.header, { paddingTop: top + 8 }]}>
      <Row style={styles.spread}>
        <IconButton
          label="Compact player"
          icon="contract"
          tone={controlTone}
          onPress={closeScreen}
        />
        <Text role="heading" variant="phase" color="onFill" style={scaleTextStyle('phase', scale)}>
          {word}
        </Text>
        <IconButton
          label={isMuted ? 'Unmute' : 'Mute'}
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          tone={controlTone}
          onPress={toggleMute}
        />
      </Row>
      <Column gap={6} style={styles.progress}>
        <ItemSegments fractions={itemFractions} height={8} />
        <Row style={styles.spread}>
          <CompactText variant="bodyStrong" color="onFill">
            {itemIndex + 1} of {itemFractions.length}
          </CompactText>
          <CompactText variant="bodyStrong" color="onFill" style={styles.digits}>
            {formatDuration(totalRemainingSec)} left
          </CompactText>
        </Row>
      </Column>
      <Countdown
        variant="countdown"
        remainingSec={remainingSec}
        style={[scaleTextStyle('countdown', scale), { marginVertical: -28 * scale }]}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  // The sheet's corners and the upper half of the caption overlap the bottom padding.
  header: { paddingHorizontal: PAGE_MARGIN, paddingBottom: RADII.hero + 22 },
  spread: { justifyContent: 'space-between' },
  progress: { marginTop: 10, paddingHorizontal: 4 },
  digits: { fontVariant: ['tabular-nums'] },
});
