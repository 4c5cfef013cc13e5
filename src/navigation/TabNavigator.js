import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomInset } from 'components/BottomInset';
import { useHasRunningSession } from 'context/PlayerContext';
import { useAutomaticFirstPlan } from 'hooks/plan';
import { useReminderSchedule } from 'hooks/useReminderSchedule';
import { FriendsScreen } from 'screens/friends/FriendsScreen';
import {
  COMPACT_PLAYER_HEIGHT,
  COMPACT_PLAYER_MARGIN,
  CompactPlayer,
} from 'screens/player/CompactPlayer';
import { ProfileScreen } from 'screens/profile/ProfileScreen';
import { TodayScreen } from 'screens/today/TodayScreen';
import { WorkoutsScreen } from 'screens/workouts/WorkoutsScreen';
import { TabBar, getTabBarHeight } from './TabBar';
import { usePlayerRouting } from './usePlayerRouting';

const Tabs = createBottomTabNavigator();
const renderTabBar = (props) => <TabBar {...props} />;

/** The root of the member's stack. It stays mounted, so it also hosts the app-wide effects. */
export function TabNavigator() {
  usePlayerRouting();
  useAutomaticFirstPlan();
  useReminderSchedule();

  const isFocused = useIsFocused();
  const hasRunningSession = useHasRunningSession();
  const tabBarHeight = getTabBarHeight(useSafeAreaInsets());
  const coveredHeight = tabBarHeight + (hasRunningSession ? COMPACT_PLAYER_HEIGHT : 0);

  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <BottomInset value={coveredHeight}>{children}</BottomInset>}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Workouts" component={WorkoutsScreen} />
        <Tabs.Screen name="Friends" component={FriendsScreen} />
        <Tabs.Screen name="Profile" component={ProfileScreen} />
      </Tabs.Navigator>
      {hasRunningSession && isFocused && (
        <View style={[styles.player, { bottom: tabBarHeight }]}>
          <CompactPlayer />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  player: { position: 'absolute', left: COMPACT_PLAYER_MARGIN, right: COMPACT_PLAYER_MARGIN },
});
