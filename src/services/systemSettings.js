import { Linking } from 'react-native';

export function createSystemSettings() {
  return { open: () => Linking.openSettings() };
}
