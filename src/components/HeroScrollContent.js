import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_MARGIN, RADII, useTheme } from 'theme';
import { Gradient } from './Gradient';
import { Column } from './layout';
import { useContentPadding } from './ScrollContent';

/** Scrolling content under a full-width gradient `hero` that extends behind the status bar. */
export function HeroScrollContent({
  gradient,
  hero,
  heroStyle,
  margin = PAGE_MARGIN,
  children,
  ...props
}) {
  const { gradients } = useTheme();
  const { top } = useSafeAreaInsets();
  const padding = useContentPadding(margin);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 8)}
        {...props}
      >
        <Gradient
          name={gradient}
          style={[
            styles.hero,
            { paddingTop: top + 12, paddingHorizontal: margin, paddingBottom: margin },
            heroStyle,
          ]}
        >
          {hero}
        </Gradient>
        <Column gap={12} style={[padding, styles.content]}>
          {children}
        </Column>
      </ScrollView>
      {isScrolled && (
        <View
          style={[
            styles.statusBarBackground,
            { height: top, backgroundColor: gradients[gradient][0] },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { borderBottomLeftRadius: RADII.hero, borderBottomRightRadius: RADII.hero },
  content: { paddingTop: 16 },
  statusBarBackground: { position: 'absolute', top: 0, left: 0, right: 0 },
});
