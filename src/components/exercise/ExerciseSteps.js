import { StyleSheet } from 'react-native';
import { Circle, Column, Row } from '../layout';
import { CompactText, Text } from '../Text';

export function ExerciseSteps({ exercise, textVariant = 'body', gap = 12 }) {
  return (
    <Column gap={gap}>
      {exercise.steps.map((step, index) => (
        <Row key={step} accessible gap={10}>
          <Circle size={22} color="primaryContainer">
            <CompactText variant="captionStrong" color="primaryForeground">
              {index + 1}
            </CompactText>
          </Circle>
          <Text variant={textVariant} style={styles.step}>
            {step}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ step: { flex: 1 } });
