import { WORKOUT_LIMITS } from '@quickfire/domain';
import { Card } from 'components/Card';
import { Row } from 'components/layout';
import { ListRow } from 'components/ListRow';
import { useTheme } from 'theme';
import { SecondsWheel } from './SecondsWheel';

/** The wheels cannot scroll inside a list, so they collapse to give the exercises more room. */
export function TimingSection({ workSec, restSec, isExpanded, onExpand, onChange }) {
  const { colorScheme } = useTheme();
  if (!isExpanded) {
    return (
      <Card padding={0}>
        <ListRow icon="timer" label={`${workSec} s work · ${restSec} s rest`} onPress={onExpand} />
      </Card>
    );
  }
  // A wheel reads its background colour once, hence the key.
  return (
    <Row key={colorScheme}>
      <SecondsWheel
        label="Work"
        tone="warning"
        limits={WORKOUT_LIMITS.workSec}
        value={workSec}
        onChange={(value) => onChange({ workSec: value })}
      />
      <SecondsWheel
        label="Rest"
        tone="primary"
        limits={WORKOUT_LIMITS.restSec}
        value={restSec}
        onChange={(value) => onChange({ restSec: value })}
      />
    </Row>
  );
}
