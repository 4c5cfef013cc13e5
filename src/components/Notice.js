import { StyleSheet } from 'react-native';
import { RADII, useTheme } from 'theme';
import { Icon } from './Icon';
import { TONES } from './IconCircle';
import { Column, Row } from './layout';
import { Text } from './Text';
import { TextLink } from './TextLink';

/** An inline note. `action` is an optional `{ label, onPress }`. */
export function Notice({
  title,
  message,
  icon = 'information-circle',
  tone = 'muted',
  action,
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <Row aria-live="polite" style={[styles.notice, { backgroundColor: colors[background] }, style]}>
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
