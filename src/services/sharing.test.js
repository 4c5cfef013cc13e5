import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { createSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each(['/cache/card.png', 'file:///cache/card.png'])(
  'shares the capture at %s as a file URI',
  async (location) => {
    captureRef.mockResolvedValue(location);
    await createSharing().shareView({ current: {} });
    expect(shareAsync.mock.lastCall).toMatchObject([
      'file:///cache/card.png',
      { mimeType: 'image/png' },
    ]);
  },
);
