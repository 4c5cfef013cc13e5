import { createBilling } from './billing';
import { createClock } from './clock';
import { createContacts } from './contacts';
import { createCredentialStore } from './credentialStore';
import { createCrypto } from './crypto';
import { createCueAudio } from './cueAudio';
import { createDatabases } from './databases';
import { createHaptics } from './haptics';
import { createHealth } from './health';
import { createImagePicker } from './imagePicker';
import { createKeepAwake } from './keepAwake';
import { createLocale } from './locale';
import { createNetwork } from './network';
import { createPlatformSignIn } from './platformSignIn';
import { createReminders } from './reminders';
import { createSharing } from './sharing';
import { createSystemSettings } from './systemSettings';
import { TimePicker } from './TimePicker';

/**
 * Creates the phone's adapters, which the entry point passes to the app.
 *
 * Their permission methods resolve to 'granted', 'undetermined' (a prompt is possible), 'denied'
 * (only the system settings can change it) or 'unavailable'.
 */
export function createServices({ apiUrl }) {
  const clock = createClock();
  return {
    apiUrl,
    // Expo's fetch throws on the `{ uri, name, type }` form part of an avatar upload.
    httpAdapter: 'xhr',
    billing: createBilling(),
    clock,
    contacts: createContacts(),
    credentialStore: createCredentialStore(),
    crypto: createCrypto(),
    cueAudio: createCueAudio(),
    databases: createDatabases(),
    haptics: createHaptics(),
    health: createHealth({ clock }),
    imagePicker: createImagePicker(),
    keepAwake: createKeepAwake(),
    locale: createLocale(),
    network: createNetwork(),
    platformSignIn: createPlatformSignIn({
      googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    reminders: createReminders({ clock }),
    sharing: createSharing(),
    systemSettings: createSystemSettings(),
    TimePicker,
  };
}
