import { StyleSheet } from 'react-native';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { RADII, useTheme } from 'theme';
import { Icon } from './Icon';
import { TONES } from './IconCircle';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** An inline note. `action` is an optional `{ label, onPress }`. `isAlert` has it announced. */
export function Notice({
  title,
  message,
  icon = 'information-circle',
  tone = 'muted',
  action,
  isAlert,
  style,
}) {
  const { colors } = useTheme();
  useAnnouncement(isAlert ? (title ?? message) : null);
  const { background, foreground } = TONES[tone];
  return (
    <Row style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} color={foreground} />
      <Column isFlexible>
        {title && <Text variant="label">{title}</Text>}
        <Text variant="bodySmall" color="onSurfaceMuted">
          {message}
        </Text>
        {action && <TextLink {...action} style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', padding: 12, borderRadius: RADII.field },
  action: { marginTop: -6, marginBottom: -12 },
});
