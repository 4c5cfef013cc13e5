import { StyleSheet, View } from 'react-native';
import { useCloseScreen } from 'hooks/useCloseScreen';
import { PAGE_MARGIN, TOUCH_TARGET_SIZE } from 'theme';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

export function BackButton({ isModal, tone }) {
  const closeScreen = useCloseScreen();
  return (
    <IconButton
      label={isModal ? 'Close' : 'Back'}
      icon={isModal ? 'close' : 'arrow-back'}
      tone={tone}
      onPress={closeScreen}
    />
  );
}

export function HeaderBar({ style, ...props }) {
  return <Row gap={8} style={[styles.bar, style]} {...props} />;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, isModal }) {
  return (
    <HeaderBar>
      <BackButton isModal={isModal} />
      {title && (
        <Text role="heading" variant="headline" maxScale={1.3} isCentered style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.spacer} />
    </HeaderBar>
  );
}

export function TabHeader({ title, children }) {
  return (
    <HeaderBar>
      <Text
        role="heading"
        variant="titleLarge"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </HeaderBar>
  );
}

export function SectionHeader({ title, detail, leading, children }) {
  return (
    <Row gap={8} style={styles.section}>
      {leading}
      <Text role="heading" variant="headline" style={styles.sectionTitle}>
        {title}
      </Text>
      {detail && (
        <Text variant="label" color="onSurfaceMuted">
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
  title: { flex: 1 },
  spacer: { width: TOUCH_TARGET_SIZE },
  sectionTitle: { flexGrow: 1, flexShrink: 1 },
  section: {
    flexWrap: 'wrap',
    alignContent: 'center',
    rowGap: 0,
    minHeight: TOUCH_TARGET_SIZE,
    marginTop: -4,
    marginBottom: -10,
  },
});
