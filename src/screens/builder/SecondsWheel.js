import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import WheelPicker from 'react-native-wheel-picker-expo';
import { Card } from 'components/Card';
import { TONES } from 'components/IconCircle';
import { Circle, Column, Row } from 'components/layout';
import { CompactText } from 'components/Text';
import { RADII, useTheme } from 'theme';

const STEP_SEC = 5;
const ROW_HEIGHT = 34;
const VISIBLE_ROW_COUNT = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function listItems({ min, max }) {
  return Array.from({ length: (max - min) / STEP_SEC + 1 }, (_, index) => {
    const value = min + index * STEP_SEC;
    return { value, label: `${value} s` };
  });
}

export function SecondsWheel({ label, tone, limits, value, onChange }) {
  const { colors } = useTheme();
  // The wheel is uncontrolled, so a screen reader's adjustment mounts it again at the new value.
  const [initialValue, setInitialValue] = useState(value);
  const { background, foreground } = TONES[tone];

  function adjustValue({ nativeEvent: { actionName } }) {
    const stepSec = actionName === 'increment' ? STEP_SEC : -STEP_SEC;
    const nextValue = Math.min(limits.max, Math.max(limits.min, value + stepSec));
    setInitialValue(nextValue);
    onChange(nextValue);
  }

  function renderItem(item) {
    const isSelected = item.label === `${value} s`;
    return (
      <Column
        isCentered
        style={[styles.item, isSelected && { backgroundColor: colors[background] }]}
      >
        <CompactText
          variant={isSelected ? 'title' : 'bodyMedium'}
          color={isSelected ? foreground : 'onSurface'}
        >
          {item.label}
        </CompactText>
      </Column>
    );
  }

  return (
    <Card
      accessible
      // iOS has no trait for role="slider".
      accessibilityRole="adjustable"
      aria-label={`${label} time`}
      aria-valuemin={limits.min}
      aria-valuemax={limits.max}
      aria-valuenow={value}
      aria-valuetext={`${value} seconds`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}

      gap={0}
      style={styles.card}
    >
      <Row gap={8} style={styles.title}>
        <Circle size={8} color={foreground} />
        <CompactText variant="label">{label}</CompactText>
      </Row>
      <View aria-hidden>
        <WheelPicker
          key={initialValue}
          items={listItems(limits)}
          initialSelectedIndex={Math.round((initialValue - limits.min) / STEP_SEC)}
          width="100%"
          height={ROW_HEIGHT * VISIBLE_ROW_COUNT}
          backgroundColor={colors.surface}
          haptics
          flatListProps={{ bounces: false, nestedScrollEnabled: true }}
          renderItem={renderItem}
          onChange={({ item }) => item.value !== value && onChange(item.value)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 10, paddingBottom: 4 },
  title: { justifyContent: 'center' },
  item: { alignSelf: 'stretch', height: ROW_HEIGHT, borderRadius: RADII.field },
});
