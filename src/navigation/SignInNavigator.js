import { CodeScreen } from 'screens/signIn/CodeScreen';
import { WelcomeScreen } from 'screens/signIn/WelcomeScreen';
import { STACK_OPTIONS, Stack } from './stack';

export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}
