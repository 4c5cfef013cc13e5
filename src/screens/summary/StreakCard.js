import { getRequiredItemCount } from '@quickfire/domain';
import { Card } from 'components/Card';
import { Flame } from 'components/Flame';
import { Icon } from 'components/Icon';
import { Circle, Column, Row } from 'components/layout';
import { CompactText, Text } from 'components/Text';
import { formatCount } from 'format/quantities';
import { useStreakChange } from 'hooks/progress';

function getStreakText({ status, totalItems }, { before, after }) {
  if (status === 'abandoned') {
    const requiredCount = getRequiredItemCount(totalItems);
    const requirement =
      requiredCount === totalItems
        ? 'every exercise'
        : `${requiredCount} of its ${totalItems} exercises`;
    return {
      title: after.current > 0 ? `Streak stays at ${after.current}` : 'No streak yet',
      message: `This workout counts once you finish ${requirement}.`,
    };
  }
  const title = `${after.current}-day streak`;
  if (after.current === before.current)
    return { title, message: 'Today already counted. This one’s a bonus.' };
  if (after.current === 1) return { title, message: 'See you tomorrow' };
  if (after.current === after.best) return { title, message: 'Your best so far' };
  return { title, message: `Your best is ${formatCount(after.best, 'day')}` };
}

export function StreakCard({ session }) {
  const { before, after } = useStreakChange(session);
  const { title, message } = getStreakText(session, { before, after });
  return (
    <Card accessible isRow>
      <Circle size={60} color="secondaryContainer">
        <Flame height={34} isActive={after.current > 0} />
      </Circle>
      <Column isFlexible>
        <Text variant="headline">{title}</Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {message}
        </Text>
      </Column>
      {after.current > before.current && (
        <Row aria-label={`Up from ${before.current} to ${after.current}`} gap={4}>
          <CompactText variant="title" color="onSurfaceMuted">
            {before.current}
          </CompactText>
          <Icon name="arrow-forward" size={16} color="onSurfaceMuted" />
          <CompactText variant="display" color="secondaryForeground">
            {after.current}
          </CompactText>
        </Row>
      )}
    </Card>
  );
}
