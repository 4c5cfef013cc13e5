import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from 'components/dialog';
import { useCloseScreen } from './useCloseScreen';

/**
 * Asks before the screen closes while `hasUnsavedChanges`. Returns `closeAfterSave`, which does not
 * ask, and takes an optional function that navigates away.
 */
export function useDiscardGuard(hasUnsavedChanges, { title = 'Discard your changes?' } = {}) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const canClose =
      isSavedRef.current ||
      (await confirmAction({ title, confirmLabel: 'Discard', cancelLabel: 'Keep editing' }));
    if (canClose) navigation.dispatch(data.action);
  });

  return function closeAfterSave(navigateAway = closeScreen) {
    isSavedRef.current = true;
    navigateAway();
  };
}
