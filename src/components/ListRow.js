import { StyleSheet, View } from 'react-native';
import { Chevron } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A settings row. With `onPress` it is a button; `children` go between the label and `value`. */
export function ListRow({
  icon,
  label,
  value,
  isDestructive,
  onPress,
  hasChevron = Boolean(onPress),
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  const buttonProps = onPress && { onPress, 'aria-label': value ? `${label}, ${value}` : label };
  return (
    <Container style={styles.row} {...buttonProps} {...props}>
      <IconCircle icon={icon} size={36} tone={isDestructive ? 'negative' : 'primary'} />
      <View style={styles.content}>
        <Text
          variant="bodyMedium"
          color={isDestructive ? 'negativeForeground' : 'onSurface'}
          style={styles.label}
        >
          {label}
        </Text>
        {children}
        {value && (
          <Text variant="bodySmall" color="onSurfaceMuted" style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {hasChevron && <Chevron style={styles.chevron} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 5,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginLeft: 12,
  },
  label: { flexGrow: 1 },
  value: { maxWidth: '100%' },
  chevron: { marginLeft: 6 },
});
