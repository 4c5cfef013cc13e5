import { StyleSheet } from 'react-native';
import { Card } from 'components/Card';
import { Row } from 'components/layout';
import { WeightField } from 'components/settings/fields';
import { ReminderCard } from 'components/settings/ReminderCard';
import { Tag } from 'components/Tag';
import { Text } from 'components/Text';

export function HabitStep({ weightFieldProps, reminder, onReminderChange }) {
  return (
    <>
      <Card gap={8}>
        <Row style={styles.weightHeader}>
          <Text variant="bodyStrong">Body weight</Text>
          <Tag label="Optional" tone="muted" />
        </Row>
        <WeightField {...weightFieldProps} />
      </Card>
      <ReminderCard
        {...reminder}
        onToggle={(isOn) => onReminderChange({ ...reminder, isOn })}
        onTimeChange={(time) => onReminderChange({ ...reminder, time })}
      />
    </>
  );
}

export function SafetyAdvice() {
  return (
    <Text variant="caption" color="onSurfaceMuted" maxScale={1.4} isCentered>
      Check with a doctor first if you have a heart condition, high blood pressure or an injury.
      Stop if it hurts.
    </Text>
  );
}

const styles = StyleSheet.create({
  weightHeader: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
