import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

export function createSharing() {
  return {
    async shareView(viewRef) {
      // captureRef resolves to a file URI on Android and to a bare path on iOS.
      const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      const fileUri = location.startsWith('file://') ? location : `file://${location}`;
      await shareAsync(fileUri, { mimeType: 'image/png', UTI: 'public.png' });
    },
  };
}
