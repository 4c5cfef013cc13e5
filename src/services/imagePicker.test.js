import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createImagePicker } from './imagePicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

describe.each([
  ['takePhoto', launchCameraAsync],
  ['pickPhoto', launchImageLibraryAsync],
])('%s', (method, launchPicker) => {
  const getPhoto = createImagePicker()[method];
  let context;

  beforeEach(() => {
    context = {
      crop: jest.fn().mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `file:///cache/output.${format}` }),
      }),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    launchPicker.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/input.png', width: 1200, height: 800 }],
    });
  });

  test('returns a JPEG form part', async () => {
    expect(await getPhoto()).toEqual({
      uri: 'file:///cache/output.jpeg',
      name: 'avatar.jpg',
      type: 'image/jpeg',
    });
  });

  test('scales the centred square of the image to 512 px', async () => {
    await getPhoto();
    expect(context.crop).toHaveBeenCalledWith({
      originX: 200,
      originY: 0,
      width: 800,
      height: 800,
    });
    expect(context.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  });

  test('returns null on cancel', async () => {
    launchPicker.mockResolvedValue({ canceled: true, assets: null });
    expect(await getPhoto()).toBeNull();
  });
});
