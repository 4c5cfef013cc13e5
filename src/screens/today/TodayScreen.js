import { FEATURES, sortAchievementsByRecency } from '@quickfire/domain';
import { AchievementTiles } from 'components/achievement/AchievementTiles';
import { Flame } from 'components/Flame';
import { SectionHeader, TabHeader } from 'components/headers';
import { IconButton } from 'components/IconButton';
import { Row } from 'components/layout';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { CompactText } from 'components/Text';
import { TextLink } from 'components/TextLink';
import { formatWeekday } from 'format/dates';
import { useAccess } from 'hooks/membership';
import { useAchievements, useProgress, useStreak } from 'hooks/progress';
import { useCurrentDate } from 'hooks/usePreloadedData';
import { RADII, TOUCH_TARGET_SIZE, createStyleHook } from 'theme';
import { ChallengeCard } from './ChallengeCard';
import { PlanCard } from './PlanCard';
import { UpsellCard } from './UpsellCard';
import { WeekStrip } from './WeekStrip';

function StreakPill({ dayCount }) {
  const styles = useStyles();
  const isActive = dayCount > 0;
  return (
    <Row
      accessible
      aria-label={`Streak: ${dayCount}`}
      gap={8}
      style={[styles.streak, isActive && styles.activeStreak]}
    >
      <Flame height={22} isActive={isActive} />
      <CompactText variant="headline" color={isActive ? 'secondaryForeground' : 'onSurfaceMuted'}>
        {dayCount}
      </CompactText>
    </Row>
  );
}

export function TodayScreen({ navigation }) {
  const currentDate = useCurrentDate();
  const streak = useStreak();
  const { completedDates } = useProgress();
  const achievements = sortAchievementsByRecency(useAchievements()).slice(0, 3);
  const { isContentLocked } = useAccess();

  const header = (
    <TabHeader title={formatWeekday(currentDate)}>
      <StreakPill dayCount={streak.current} />
      <IconButton
        label="History"
        icon="stats-chart"
        tone="primary"
        onPress={() => navigation.navigate('History')}
      />
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ScrollContent>
        <WeekStrip currentDate={currentDate} completedDates={completedDates} />
        <ChallengeCard
          streakDayCount={streak.current}
          isDoneToday={completedDates.includes(currentDate)}
        />
        {isContentLocked(FEATURES.plans) ? <UpsellCard /> : <PlanCard />}
        <SectionHeader
          title={achievements[0].earningSession ? 'Recent achievements' : 'First achievements'}
        >
          <TextLink
            label="See all"
            aria-label="See all achievements"
            onPress={() => navigation.navigate('Achievements')}
          />
        </SectionHeader>
        <AchievementTiles achievements={achievements} />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  streak: {
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceMuted,
  },
  activeStreak: { backgroundColor: colors.secondaryContainer },
}));
