import { StyleSheet } from 'react-native';
import { RADII, useTheme } from 'theme';
import { Icon } from './Icon';
import { TONES } from './IconCircle';
import { Row } from './layout';
import { CompactText } from './Text';

export function Tag({ label, icon, tone = 'premium', style }) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <CompactText variant="captionStrong" color={foreground}>
        {label}
      </CompactText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.round },
});
