import { Linking } from 'react-native';
import { useServices } from 'context/ServicesContext';
import { useAction } from './useAction';

export function useOpenPrivacyPage() {
  const { apiUrl } = useServices();
  const [openPrivacyPage] = useAction(() => Linking.openURL(new URL('/privacy', apiUrl).href));
  return openPrivacyPage;
}
