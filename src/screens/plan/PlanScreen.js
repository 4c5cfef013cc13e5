import { GOAL_LABELS, LEVEL_LABELS } from '@quickfire/domain';
import { StyleSheet } from 'react-native';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { ConcentricDiscs, Gradient } from 'components/Gradient';
import { ScreenHeader } from 'components/headers';
import { Column } from 'components/layout';
import { Notice } from 'components/Notice';
import { PlanDayRow } from 'components/PlanDayRow';
import { ProgressRing } from 'components/rings';
import { Screen } from 'components/Screen';
import { ScrollContent } from 'components/ScrollContent';
import { Skeleton } from 'components/Skeleton';
import { CompactText, Text } from 'components/Text';
import { formatShortDate } from 'format/dates';
import { formatCount } from 'format/quantities';
import { getPlanDayWorkout, usePlan, useStartPlan } from 'hooks/plan';
import { useProfile } from 'hooks/profile';
import { useAction } from 'hooks/useAction';
import { useCurrentDate } from 'hooks/usePreloadedData';
import { useStartWorkout } from 'hooks/useStartWorkout';
import { RADII } from 'theme';
import { PlanCalendar } from './PlanCalendar';

function PlanHero({ plan: { goal, level, days, doneCount } }) {
  const remainingCount = days.length - doneCount;
  return (
    <Gradient accessible name="primary" style={styles.hero}>
      <Column isFlexible>
        <Text variant="overline" color="onFillMuted">
          {days.length} days · {LEVEL_LABELS[level]}
        </Text>
        <Text variant="titleLarge" color="onFill">
          {GOAL_LABELS[goal]}
        </Text>
        <Text variant="bodySmall" color="onFillMuted">
          {remainingCount > 0
            ? `${formatCount(remainingCount, 'workout')} to go`
            : 'Plan complete. Well done!'}
        </Text>
      </Column>
      <ConcentricDiscs sizes={[130, 190]}>
        <ProgressRing size={84} fraction={doneCount / days.length}>
          <CompactText variant="title" color="onFill">
            {doneCount}
          </CompactText>
          <CompactText variant="caption" color="onFillMuted">
            of {days.length}
          </CompactText>
        </ProgressRing>
      </ConcentricDiscs>
    </Gradient>
  );
}

function WorkTimeNotice({ plan: { workSec, lastWorkChange } }) {
  const currentDate = useCurrentDate();
  if (!lastWorkChange) {
    return (
      <Notice
        tone="primary"
        icon="options"
        title={`Work time is ${workSec} seconds`}
        message="Rate your workouts and it adapts to you."
      />
    );
  }
  const date = formatShortDate(lastWorkChange.localDate, currentDate);
  return lastWorkChange.isRise ? (
    <Notice
      tone="positive"
      icon="trending-up"
      title={`Work time is up to ${workSec} seconds`}
      message={`Since ${date}: you rated two in a row easy.`}
    />
  ) : (
    <Notice
      tone="warning"
      icon="trending-down"
      title={`Work time is down to ${workSec} seconds`}
      message={`Since ${date}: you rated a workout hard.`}
    />
  );
}

function PlanAction({ plan }) {
  const profile = useProfile();
  const startWorkout = useStartWorkout();
  const [startPlan, isStartingPlan] = useAction(useStartPlan());
  const { nextDay } = plan;
  if (!nextDay)
    return (
      <Button label="Start a new plan" isBusy={isStartingPlan} onPress={() => startPlan(profile)} />
    );
  return (
    <Button
      label={`Start day ${nextDay.dayIndex}`}
      icon="play"
      onPress={() => startWorkout(getPlanDayWorkout(plan, nextDay))}
    />
  );
}

export function PlanScreen() {
  const plan = usePlan();
  return (
    <Screen header={<ScreenHeader title="Your plan" />} footer={plan && <PlanAction plan={plan} />}>
      <ScrollContent>
        {plan ? (
          <>
            <PlanHero plan={plan} />
            <PlanCalendar plan={plan} />
          </>
        ) : (
          <Skeleton heights={[124, 300]} />
        )}
        {plan?.nextDay && (
          <>
            <WorkTimeNotice plan={plan} />
            <Card padding={12}>
              <PlanDayRow plan={plan} overline="Up next" />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', padding: 20, borderRadius: RADII.heroCard },
});
