import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, createStyleHook, useTheme } from 'theme';
import { BottomInset } from './BottomInset';
import { Column } from './layout';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a fixed `header` and a pinned
 * `footer`. With `hasHero`, the content starts under a light status bar.
 */
export function Screen({
  header,
  footer,
  footerStyle,
  hasHero,
  background = 'screenBackground',
  children,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        styles.screen,
        { backgroundColor: colors[background], paddingTop: hasHero ? 0 : insets.top },
      ]}
    >
      {isFocused && <StatusBar style={hasHero ? 'light' : 'auto'} />}
      {header}
      <BottomInset value={footer ? 0 : undefined}>
        <Column isFlexible>{children}</Column>
      </BottomInset>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }, footerStyle]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1 },
  footer: {
    gap: 12,
    paddingTop: 12,
    paddingHorizontal: PAGE_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.outlineMuted,
    backgroundColor: colors.surface,
  },
}));
