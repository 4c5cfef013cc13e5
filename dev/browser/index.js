import { showToast } from 'components/toast';
import { createPermission } from './permissions';
import { TimePicker } from './TimePicker';

const SAMPLE_CONTACTS = ['jonas', 'priya_fit', 'amara', 'kenji', 'nobody'].map((name) => ({
  emails: [`${name}@example.com`],
  phoneNumbers: [],
}));

function selectImageFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function explainSystemSettings() {
  showToast('In the preview, permissions are in the dev panel.', 'info');
}

// expo-audio discards the promise of play(), which rejects when the browser blocks or cuts a sound.
function ignorePlaybackRejections() {
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function playIgnoringRejection() {
    return play.call(this).catch(() => {});
  };
}

/** Replacements for the services that a browser lacks. */
export function createBrowserStandIns() {
  ignorePlaybackRejections();

  const camera = createPermission('camera');
  return {
    TimePicker,
    credentialStore: {
      load: async () => JSON.parse(localStorage.getItem('credentials')),
      save: async (credentials) => localStorage.setItem('credentials', JSON.stringify(credentials)),
      clear: async () => localStorage.removeItem('credentials'),
    },
    contacts: {
      ...createPermission('contacts'),
      readPage: async ({ offset, limit }) => SAMPLE_CONTACTS.slice(offset, offset + limit),
      isAccessLimited: async () => false,
    },
    health: {
      ...createPermission('health'),
      name: 'Health',
      writeWorkout: async ({ id, kcal }) => console.info(`Health: session ${id}, ${kcal} kcal`),
      openSettings: explainSystemSettings,
    },
    imagePicker: {
      getCameraPermission: camera.getPermission,
      requestCameraPermission: camera.requestPermission,
      takePhoto: selectImageFile,
      pickPhoto: selectImageFile,
    },
    platformSignIn: { listProviders: async () => [], signOut: async () => {} },
    reminders: {
      ...createPermission('notifications'),
      schedule: async (time) => console.info(`Reminders: scheduled at ${time}`),
      cancel: async () => console.info('Reminders: cancelled'),
    },
    sharing: {
      shareView: async () => showToast('On a phone, the share sheet opens here.', 'info'),
    },
    systemSettings: { open: explainSystemSettings },
  };
}
