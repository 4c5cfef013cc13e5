import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from 'components/Card';
import { Chevron } from 'components/Icon';
import { IconCircle } from 'components/IconCircle';
import { Column, Row } from 'components/layout';
import { PlanDayRow } from 'components/PlanDayRow';
import { ProgressBar } from 'components/ProgressBar';
import { Skeleton } from 'components/Skeleton';
import { Text } from 'components/Text';
import { TextLink } from 'components/TextLink';
import { usePlan } from 'hooks/plan';

export function PlanCard() {
  const navigation = useNavigation();
  const plan = usePlan();
  const openPlan = () => navigation.navigate('Plan');

  if (!plan) return <Skeleton heights={[118]} />;
  if (!plan.nextDay) {
    return (
      <Card isRow onPress={openPlan}>
        <IconCircle icon="trophy" tone="premium" size={56} />
        <Column isFlexible>
          <Text variant="headline">Plan complete</Text>
          <Text variant="bodySmall" color="onSurfaceMuted">
            All {plan.days.length} days done. Ready for a new one?
          </Text>
        </Column>
        <Chevron />
      </Card>
    );
  }
  return (
    <Card gap={0} style={styles.card}>
      <PlanDayRow plan={plan} overline="Next in your plan" />
      <Row style={styles.progress}>
        <ProgressBar fraction={plan.doneCount / plan.days.length} style={styles.bar} />
        <Text variant="captionStrong" color="onSurfaceMuted">
          {plan.doneCount} of {plan.days.length}
        </Text>
        <TextLink label="View plan" onPress={openPlan} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingBottom: 0 },
  progress: { paddingHorizontal: 4 },
  bar: { flex: 1 },
});
