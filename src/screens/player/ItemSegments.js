import { StyleSheet } from 'react-native';
import { Row } from 'components/layout';
import { ProgressBar } from 'components/ProgressBar';
import { useTheme } from 'theme';

export function ItemSegments({ fractions, height }) {
  const { colors } = useTheme();
  return (
    <Row gap={4}>
      {fractions.map((fraction, index) => (
        <ProgressBar
          key={index}
          fraction={fraction}
          height={height}
          fillColor={colors.onFill}
          trackColor={colors.overlayTrack}
          style={styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 } });
