import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the calling screen, and does nothing once it has lost focus. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
