import { createContext, useContext, useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

const PlayerContext = createContext(null);

/** Provides `player`, and pauses it whenever the app leaves the foreground. */
export function PlayerProvider({ player, children }) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') player.closeIfExpired();
      else player.pause();
    });
    return () => subscription.remove();
  }, [player]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}

/** Returns the Player's actions. It never causes a render. */
export function usePlayer() {
  return useContext(PlayerContext);
}

/** Renders only when the result of `selector` changes. */
export function usePlayerState(selector) {
  return useStore(usePlayer().store, selector);
}

export function useHasRunningSession() {
  return usePlayerState(({ session }) => session !== null);
}
