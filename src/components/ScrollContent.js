import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN } from 'theme';

/** Returns the padding that keeps scrolling content clear of the screen's edges and bars. */
export function useContentPadding(margin = PAGE_MARGIN) {
  const { bottom } = useSafeAreaInsets();
  return { paddingHorizontal: margin, paddingTop: 4, paddingBottom: bottom + 16 };
}

export function ScrollContent({ margin, gap = 12, ...props }) {
  const padding = useContentPadding(margin);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, gap, flexGrow: 1 }}
      {...props}
    />
  );
}
