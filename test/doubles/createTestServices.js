import { createHash, randomUUID } from 'node:crypto';
import { FakeBilling } from '../../dev/FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeContacts } from './FakeContacts';
import { FakeDatabases } from './FakeDatabases';
import { FakeHealth } from './FakeHealth';
import { FakeNetwork } from './FakeNetwork';
import { FakePermission } from './FakePermission';
import { FakeReminders } from './FakeReminders';

function createMockObject(methodNames) {
  return Object.fromEntries(methodNames.map((methodName) => [methodName, jest.fn()]));
}

function createCredentialStore(initialCredentials) {
  let storedCredentials = initialCredentials;
  return {
    load: async () => storedCredentials,
    async save(credentials) {
      storedCredentials = credentials;
    },
    async clear() {
      storedCredentials = null;
    },
  };
}

function createImagePicker() {
  const cameraPermission = new FakePermission();
  return {
    ...createMockObject(['takePhoto', 'pickPhoto']),
    cameraPermission,
    getCameraPermission: cameraPermission.getPermission,
    requestCameraPermission: cameraPermission.requestPermission,
  };
}

export function computeSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** Returns the services of one phone, which is signed in if `credentials` are given. */
export function createTestServices({ credentials = null } = {}) {
  const network = new FakeNetwork();
  return {
    apiUrl: process.env.TEST_API_URL,
    httpAdapter: network.httpAdapter,
    billing: new FakeBilling(),
    clock: new FakeClock(),
    contacts: new FakeContacts(),
    credentialStore: createCredentialStore(credentials),
    crypto: { createId: () => randomUUID(), hashSha256: async (text) => computeSha256(text) },
    cueAudio: createMockObject([
      'prepare',
      'start',
      'resume',
      'play',
      'playSample',
      'silence',
      'pause',
      'stop',
    ]),
    databases: new FakeDatabases(),
    haptics: createMockObject(['signalPhaseChange', 'signalSuccess', 'signalSelection']),
    health: new FakeHealth(),
    imagePicker: createImagePicker(),
    keepAwake: createMockObject(['activate', 'deactivate']),
    locale: { getRegionCode: () => 'GB', uses24HourClock: () => true },
    network,
    platformSignIn: {
      ...createMockObject(['getIdentityToken', 'signOut']),
      listProviders: jest.fn(async () => []),
    },
    reminders: new FakeReminders(),
    sharing: createMockObject(['shareView']),
    systemSettings: createMockObject(['open']),
  };
}
