import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInset } from 'components/BottomInset';
import { useHasRunningSession } from 'context/PlayerContext';
import { COMPACT_PLAYER_MARGIN, CompactPlayer } from 'screens/player/CompactPlayer';

/** Shows the compact Player below a pushed screen, where it covers none of its controls. */
export function PlayerDock({ children }) {
  const isFocused = useIsFocused();
  const isDocked = useHasRunningSession() && isFocused;
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <BottomInset value={isDocked ? 0 : undefined}>{children}</BottomInset>
      {isDocked && (
        <View
          style={{
            padding: COMPACT_PLAYER_MARGIN,
            paddingBottom: Math.max(bottom, COMPACT_PLAYER_MARGIN),
          }}
        >
          <CompactPlayer />
        </View>
      )}
    </>
  );
}
