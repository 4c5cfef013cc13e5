import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => {
  const rejectCall = () => Promise.reject(new Error('Haptics are unavailable'));
  return {
    ...jest.requireActual('expo-haptics'),
    impactAsync: rejectCall,
    notificationAsync: rejectCall,
    selectionAsync: rejectCall,
  };
});

test.each(['signalPhaseChange', 'signalSuccess', 'signalSelection'])(
  '%s resolves when the native call rejects',
  async (method) => {
    await expect(createHaptics()[method]()).resolves.toBeUndefined();
  },
);
