import { View } from 'react-native';
import { Avatar } from 'components/Avatar';
import { ConcentricDiscs, Gradient } from 'components/Gradient';
import { Icon } from 'components/Icon';
import { Circle, Column, Row } from 'components/layout';
import { Tag } from 'components/Tag';
import { CompactText } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { pluralizeNoun } from 'format/quantities';
import { RADII, createStyleHook } from 'theme';
import { MEDAL_COLORS } from 'theme/colors';
import { getEntryAccessibilityLabel, getEntryName } from './entryText';

export const PODIUM_SIZE = 3;
// Indexed by rank - 1, so that tied entries stand equally high.
const STEP_HEIGHTS = [100, 76, 62];

function PodiumColumn({ entry, onOpenMenu }) {
  const styles = useStyles();
  const { rank, completedCount, isSelf } = entry;
  const medalStyle = { backgroundColor: MEDAL_COLORS[rank - 1] };
  const Container = isSelf ? View : Touchable;
  return (
    <Container
      accessible
      aria-label={getEntryAccessibilityLabel(entry)}
      {...(!isSelf && { onPress: () => onOpenMenu(entry) })}
      style={styles.column}
    >
      {rank === 1 && completedCount > 0 && <Icon name="trophy" size={22} color="premiumFill" />}
      <View style={[styles.ring, medalStyle]}>
        <Avatar user={entry} size={rank === 1 ? 64 : 52} />
      </View>
      <Circle size={22} style={[styles.medal, medalStyle]}>
        <CompactText variant="captionStrong" color="onPremium">
          {rank}
        </CompactText>
      </Circle>
      <CompactText variant="label" color="onFill" isCentered style={styles.name}>
        {getEntryName(entry)}
      </CompactText>
      <Column
        isCentered
        style={[styles.step, isSelf && styles.ownStep, { height: STEP_HEIGHTS[rank - 1] }]}
      >
        <CompactText variant="title" color={isSelf ? 'brand' : 'onFill'}>
          {completedCount}
        </CompactText>
        <CompactText variant="caption" color={isSelf ? 'onPremium' : 'onFill'}>
          {pluralizeNoun(completedCount, 'workout')}
        </CompactText>
      </Column>
    </Container>
  );
}

/** `entries` are ranked, and at least two. */
export function Podium({ entries: [first, second, third], onOpenMenu }) {
  const styles = useStyles();
  const columns = third ? [second, first, third] : [first, second];
  return (
    <Gradient name="primary" style={styles.card}>
      <ConcentricDiscs sizes={[170, 280]} style={styles.discs} />
      <Row style={styles.heading}>
        <CompactText role="heading" variant="headline" color="onFill">
          This week
        </CompactText>
        <Tag icon="time-outline" label="Ends Sunday" tone="overlay" />
      </Row>
      <Row gap={8} style={styles.columns}>
        {columns.map((entry) => (
          <PodiumColumn key={entry.userId} entry={entry} onOpenMenu={onOpenMenu} />
        ))}
      </Row>
    </Gradient>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { paddingTop: 16, paddingHorizontal: 20, borderRadius: RADII.heroCard },
  discs: { position: 'absolute', top: 106, left: 0, right: 0 },
  heading: { justifyContent: 'space-between' },
  columns: { alignItems: 'flex-end', justifyContent: 'center', marginTop: 8 },
  column: { flex: 1, maxWidth: 128, alignItems: 'center' },
  ring: { marginTop: 2, padding: 3, borderRadius: RADII.round },
  medal: { marginTop: -12 },
  name: { alignSelf: 'stretch', marginTop: 2, marginBottom: 6 },
  step: {
    alignSelf: 'stretch',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.overlayLight,
  },
  ownStep: { backgroundColor: colors.onFill },
}));
