import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { closeDialog } from 'components/dialog';
import { usePlayer } from 'context/PlayerContext';

// The other routes stay, so that a Builder draft survives a workout that ends in the compact layout.
function replacePlayerRoute(navigationState, endedSessionId) {
  const routes = navigationState.routes.filter(({ name }) => name !== 'Player');
  if (endedSessionId) routes.push({ name: 'Summary', params: { sessionId: endedSessionId } });
  return CommonActions.reset({ index: routes.length - 1, routes });
}

/** Opens the Player for a restored session, and Summary when a session ends. */
export function usePlayerRouting() {
  const navigation = useNavigation();
  const { store } = usePlayer();

  useEffect(() => {
    if (store.getState().session) navigation.navigate('Player');

    return store.subscribe(({ session, endedSessionId, isReplacingSession }, previousState) => {
      if (session || !previousState.session || isReplacingSession) return;
      closeDialog();
      navigation.dispatch((navigationState) => replacePlayerRoute(navigationState, endedSessionId));
    });
  }, [navigation, store]);
}
