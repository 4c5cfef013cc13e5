import { setAudioModeAsync } from 'expo-audio';

/** setAudioModeAsync replaces the whole mode, so every call passes every field. */
export function setInterruptionMode(interruptionMode) {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: false,
    interruptionMode,
  });
}
