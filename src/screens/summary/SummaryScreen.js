import { TIER_LABELS } from 'catalog/labels';
import { Badge } from 'components/achievement/Badge';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { ScreenHeader } from 'components/headers';
import { HeroScrollContent } from 'components/HeroScrollContent';
import { Chevron } from 'components/Icon';
import { Column } from 'components/layout';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { QueryFallback } from 'components/states';
import { Statistics } from 'components/Statistics';
import { Text } from 'components/Text';
import { formatDuration } from 'format/quantities';
import { useAchievements } from 'hooks/progress';
import { useSessionQuery } from 'hooks/sessions';
import { useCloseScreen } from 'hooks/useCloseScreen';
import { useStartWorkout } from 'hooks/useStartWorkout';
import { useWorkout } from 'hooks/workouts';
import { createStyleHook } from 'theme';
import { EffortPicker } from './EffortPicker';
import { StreakCard } from './StreakCard';
import { SummaryHero } from './SummaryHero';

function NewAchievementCard({ achievement: { tier, icon, title, criterion }, onPress }) {
  return (
    <Card isRow onPress={onPress}>
      <Badge tier={tier} icon={icon} size={60} />
      <Column isFlexible>
        <Text variant="overline" color="primaryForeground">
          New achievement
        </Text>
        <Text variant="headline">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {TIER_LABELS[tier]} · {criterion}
        </Text>
      </Column>
      <Chevron />
    </Card>
  );
}

function SummaryActions({ session }) {
  const closeScreen = useCloseScreen();
  const workout = useWorkout(session);
  const startWorkout = useStartWorkout();
  return (
    <>
      {session.status === 'abandoned' && workout && (
        <Button
          label="Try again"
          icon="refresh"
          variant="tonal"
          onPress={() => startWorkout(workout)}
        />
      )}
      <Button label="Done" onPress={closeScreen} />
    </>
  );
}

export function SummaryScreen({ navigation, route }) {
  const styles = useStyles();
  const { sessionId } = route.params;
  const query = useSessionQuery(sessionId);
  const newAchievements = useAchievements().filter(
    ({ earningSession }) => earningSession?.id === sessionId,
  );
  const session = query.data;

  if (!session) {
    return (
      <Screen header={<ScreenHeader isModal />}>
        <ScrollContent>
          <QueryFallback query={query} skeletonHeights={[240, 74, 92]} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen hasHero footer={<SummaryActions session={session} />} footerStyle={styles.footer}>
      <HeroScrollContent
        gradient={session.status === 'completed' ? 'primary' : 'paused'}
        hero={<SummaryHero session={session} />}
        heroStyle={styles.hero}
      >
        <Card padding={14} style={styles.statistics}>
          <Statistics
            items={[
              { label: 'Time', value: formatDuration(session.durationSec) },
              { label: 'kcal', value: session.kcal },
              { label: 'Exercises', value: `${session.completedItems}/${session.totalItems}` },
            ]}
          />
        </Card>
        <StreakCard session={session} />
        {newAchievements.map((achievement) => (
          <NewAchievementCard
            key={achievement.id}
            achievement={achievement}
            onPress={() => navigation.navigate('Achievements')}
          />
        ))}
        <EffortPicker session={session} />
      </HeroScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  hero: { paddingBottom: 72, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  statistics: { marginTop: -56 },
  footer: { borderTopWidth: 0, backgroundColor: colors.screenBackground },
}));
