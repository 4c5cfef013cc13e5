import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { ignoreErrors } from '../support/ignoreErrors';
import { waitWithTimeout } from '../support/timers';

// Android takes a language code and does not parse a language tag.
const LANGUAGE = Platform.select({ android: 'en', default: 'en-US' });
// A speech engine can fail without any callback.
const UTTERANCE_TIMEOUT_MS = 7000;
const STOP_TIMEOUT_MS = 500;

/** Android starts its speech engine on first use, which would delay the first cue. */
export const initializeSpeech = ignoreErrors(() => Speech.getAvailableVoicesAsync());

/** Resolves when the utterance ends, is stopped, fails or times out. */
export const speakText = ignoreErrors((text, { rate = 1, pitch = 1 } = {}) => {
  const completion = new Promise((resolve) => {
    Speech.speak(text, {
      language: LANGUAGE,
      rate,
      pitch,
      onDone: resolve,
      onStopped: resolve,
      onError: resolve,
    });
  });
  return waitWithTimeout(completion, UTTERANCE_TIMEOUT_MS);
});

export const stopSpeech = ignoreErrors(() => waitWithTimeout(Speech.stop(), STOP_TIMEOUT_MS));
