import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Replaces the bottom safe-area inset that `children` see, unless `value` is undefined. */
export function BottomInset({ value, children }) {
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(
    () => ({ ...insets, bottom: value ?? insets.bottom }),
    [insets, value],
  );
  return <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>;
}
