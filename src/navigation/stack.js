import { createStackNavigator } from '@react-navigation/stack';

export const Stack = createStackNavigator();
export const STACK_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
export const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };
