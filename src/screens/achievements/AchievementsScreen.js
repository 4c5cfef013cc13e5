import { TIERS } from '@quickfire/domain';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { TIER_LABELS } from 'catalog/labels';
import { AchievementTiles } from 'components/achievement/AchievementTiles';
import { ScreenHeader, SectionHeader } from 'components/headers';
import { Icon } from 'components/Icon';
import { Circle, Row } from 'components/layout';
import { ProgressBar } from 'components/ProgressBar';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Text } from 'components/Text';
import { formatShortDate } from 'format/dates';
import { useAchievements } from 'hooks/progress';
import { useCurrentDate } from 'hooks/usePreloadedData';
import { useTheme } from 'theme';
import { TIER_COLORS } from 'theme/colors';
import { TierCard } from './TierCard';

function AchievementStatus({ achievement: { earningSession, progressCount, threshold }, color }) {
  const currentDate = useCurrentDate();
  if (earningSession) {
    const { localDate } = earningSession;
    return (
      <Row gap={3} style={styles.earned}>
        <Icon name="checkmark-circle" size={14} color="positiveForeground" />
        <Text variant="captionStrong" color="positiveForeground">
          {localDate === currentDate ? 'Today' : formatShortDate(localDate, currentDate)}
        </Text>
      </Row>
    );
  }
  return (
    <Row gap={6} style={styles.progress}>
      <ProgressBar fraction={progressCount / threshold} fillColor={color} style={styles.bar} />
      <Text variant="captionStrong" color="onSurfaceMuted">
        {progressCount}/{threshold}
      </Text>
    </Row>
  );
}

export function AchievementsScreen() {
  const { colorScheme } = useTheme();
  const achievements = useAchievements();
  return (
    <Screen header={<ScreenHeader title="Achievements" />}>
      <ScrollContent>
        <TierCard achievements={achievements} />
        {TIERS.map((tier) => {
          const tierAchievements = achievements.filter((achievement) => achievement.tier === tier);
          const earnedCount = tierAchievements.filter(
            ({ earningSession }) => earningSession,
          ).length;
          const color = TIER_COLORS[tier][colorScheme === 'dark' ? 'highlight' : 'base'];
          return (
            <Fragment key={tier}>
              <SectionHeader
                leading={<Circle size={10} style={{ backgroundColor: color }} />}
                title={TIER_LABELS[tier]}
                detail={`${earnedCount} of ${tierAchievements.length}`}
              />
              <AchievementTiles
                achievements={tierAchievements}
                renderStatus={(achievement) => (
                  <AchievementStatus achievement={achievement} color={color} />
                )}
              />
            </Fragment>
          );
        })}
        <Text variant="caption" color="onSurfaceMuted" isCentered>
          Each different exercise counts once, so mix it up.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  earned: { flexWrap: 'wrap', justifyContent: 'center', marginTop: 8, paddingHorizontal: 4 },
  progress: { alignSelf: 'stretch', marginTop: 8, paddingHorizontal: 10 },
  bar: { flex: 1 },
});
