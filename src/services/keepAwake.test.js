import { createKeepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => {
  const rejectCall = () => Promise.reject(new Error('The current activity is no longer available'));
  return { activateKeepAwakeAsync: rejectCall, deactivateKeepAwake: rejectCall };
});

test.each(['activate', 'deactivate'])(
  '%s resolves when the native call rejects',
  async (method) => {
    await expect(createKeepAwake()[method]()).resolves.toBeUndefined();
  },
);
