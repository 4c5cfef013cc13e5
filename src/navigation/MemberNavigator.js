import { useProfile } from 'hooks/profile';
import { usePreloadedData } from 'hooks/usePreloadedData';
import { AchievementsScreen } from 'screens/achievements/AchievementsScreen';
import { BuilderScreen } from 'screens/builder/BuilderScreen';
import { ExercisePickerScreen } from 'screens/builder/ExercisePickerScreen';
import { ChatScreen } from 'screens/chat/ChatScreen';
import { ExerciseScreen } from 'screens/exercise/ExerciseScreen';
import { AddFriendScreen } from 'screens/friends/AddFriendScreen';
import { ContactsScreen } from 'screens/friends/ContactsScreen';
import { InviteScreen } from 'screens/friends/InviteScreen';
import { HistoryScreen } from 'screens/history/HistoryScreen';
import { FirstSyncScreen } from 'screens/onboarding/FirstSyncScreen';
import { OnboardingScreen } from 'screens/onboarding/OnboardingScreen';
import { PaywallScreen } from 'screens/paywall/PaywallScreen';
import { PlanScreen } from 'screens/plan/PlanScreen';
import { PlayerScreen } from 'screens/player/PlayerScreen';
import { PreviewScreen } from 'screens/preview/PreviewScreen';
import { InstructorScreen } from 'screens/settings/InstructorScreen';
import { PhoneNumberScreen } from 'screens/settings/PhoneNumberScreen';
import { ReminderScreen } from 'screens/settings/ReminderScreen';
import { GoalScreen, LevelScreen } from 'screens/settings/TrainingChoiceScreen';
import { UsernameScreen } from 'screens/settings/UsernameScreen';
import { WeightScreen } from 'screens/settings/WeightScreen';
import { SummaryScreen } from 'screens/summary/SummaryScreen';
import { PlayerDock } from './PlayerDock';
import { MODAL_OPTIONS, STACK_OPTIONS, Stack } from './stack';
import { TabNavigator } from './TabNavigator';

const renderWithPlayerDock = ({ children }) => <PlayerDock>{children}</PlayerDock>;

const MAIN_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Player" component={PlayerScreen} options={MODAL_OPTIONS} />
    <Stack.Screen name="Summary" component={SummaryScreen} options={{ animation: 'fade' }} />
    <Stack.Group screenLayout={renderWithPlayerDock}>
      <Stack.Screen name="Preview" component={PreviewScreen} />
      <Stack.Screen name="Exercise" component={ExerciseScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Achievements" component={AchievementsScreen} />
      <Stack.Screen name="Builder" component={BuilderScreen} options={MODAL_OPTIONS} />
      <Stack.Screen
        name="ExercisePicker"
        component={ExercisePickerScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={MODAL_OPTIONS} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="AddFriend" component={AddFriendScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="Level" component={LevelScreen} />
      <Stack.Screen name="Weight" component={WeightScreen} />
      <Stack.Screen name="Instructor" component={InstructorScreen} />
      <Stack.Screen name="Reminder" component={ReminderScreen} />
      <Stack.Screen name="Username" component={UsernameScreen} />
      <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
    </Stack.Group>
  </>
);

function selectScreens({ needsFirstPull, profile }) {
  if (needsFirstPull) return <Stack.Screen name="FirstSync" component={FirstSyncScreen} />;
  if (!profile) return <Stack.Screen name="Onboarding" component={OnboardingScreen} />;
  return MAIN_SCREENS;
}

export function MemberNavigator() {
  const needsFirstPull = usePreloadedData('needsFirstPull');
  const profile = useProfile();
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {selectScreens({ needsFirstPull, profile })}
    </Stack.Navigator>
  );
}
