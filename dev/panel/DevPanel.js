import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { createStyleHook } from 'theme';
import { BillingSection, LoginSection, PermissionSection, ServerSection } from './sections';

export function DevPanel({ services, hasBrowserStandIns }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.handleMarker} />
      </Pressable>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.panel]}
      contentContainerStyle={styles.content}
    >
      <Button label="Close dev panel" onPress={() => setIsOpen(false)} />
      <LoginSection services={services} />
      <ServerSection services={services} />
      <BillingSection services={services} />
      {hasBrowserStandIns && <PermissionSection />}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Narrower than any screen's margin, so that it covers no control.
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 10,
    height: 56,
    alignItems: 'flex-end',
  },
  handleMarker: { flex: 1, width: 4, borderRadius: 2, backgroundColor: colors.outline },
  panel: { backgroundColor: colors.screenBackground },
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 56 },
}));
