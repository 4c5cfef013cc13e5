import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from 'theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function TextLink({ label, style, ...props }) {
  return (
    <Touchable style={[styles.link, style]} {...props}>
      <Text variant="label" color="primaryForeground">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
