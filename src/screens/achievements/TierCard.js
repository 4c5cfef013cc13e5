import { TIERS } from '@quickfire/domain';
import { StyleSheet } from 'react-native';
import { TIER_LABELS } from 'catalog/labels';
import { Badge } from 'components/achievement/Badge';
import { Gradient } from 'components/Gradient';
import { Column, Row } from 'components/layout';
import { ProgressBar } from 'components/ProgressBar';
import { Tag } from 'components/Tag';
import { CompactText, Text } from 'components/Text';
import { useIsNarrowScreen } from 'hooks/screenSize';
import { RADII, useTheme } from 'theme';

/** The member's tier is the highest one with an earned achievement. */
export function TierCard({ achievements }) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const earnedAchievements = achievements.filter(({ earningSession }) => earningSession);
  const currentTier = earnedAchievements.at(-1)?.tier;
  const currentTierIndex = TIERS.indexOf(currentTier);
  return (
    <Gradient accessible name="premium" style={styles.card}>
      <Row gap={4} style={styles.heading}>
        <Column>
          <Text variant="overline" color="onFillMuted">
            Your tier
          </Text>
          <Text variant="title" color="onFill">
            {TIER_LABELS[currentTier] ?? 'Newcomer'}
          </Text>
        </Column>
        <Tag label={`${earnedAchievements.length} of ${achievements.length} earned`} />
      </Row>
      <Row aria-hidden gap={0}>
        <ProgressBar
          fraction={Math.max(0, currentTierIndex) / (TIERS.length - 1)}
          height={3}
          fillColor={colors.premiumFill}
          trackColor={colors.overlayLight}
          style={styles.track}
        />
        {TIERS.map((tier, index) => (
          <Column key={tier} isFlexible isCentered gap={4}>
            <Badge
              tier={tier}
              icon={index <= currentTierIndex ? 'checkmark' : 'lock-closed'}
              size={40}
            />
            {!isNarrow && (
              <CompactText
                variant="caption"
                color={tier === currentTier ? 'premiumFill' : 'onFillMuted'}
                style={styles.tierLabel}
              >
                {TIER_LABELS[tier]}
              </CompactText>
            )}
          </Column>
        ))}
      </Row>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 16, paddingHorizontal: 4, borderRadius: RADII.heroCard },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 16 },
  track: { position: 'absolute', top: 19, left: '10%', right: '10%' },
  tierLabel: { fontSize: 11, letterSpacing: -0.1 },
});
