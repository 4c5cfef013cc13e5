import * as Haptics from 'expo-haptics';
import { ignoreErrors } from './support/ignoreErrors';

export function createHaptics() {
  return {
    signalPhaseChange: ignoreErrors(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
    signalSuccess: ignoreErrors(() =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    ),
    signalSelection: ignoreErrors(() => Haptics.selectionAsync()),
  };
}
