import { useMutation } from '@tanstack/react-query';
import { showDialog } from 'components/dialog';
import { useServices } from 'context/ServicesContext';
import { useAction } from 'hooks/useAction';
import { usePermission } from 'hooks/usePermission';
import { useUserActions } from 'hooks/user';

const CAMERA_ACTION = { value: 'camera', label: 'Take a photo', icon: 'camera' };
const LIBRARY_ACTION = { value: 'library', label: 'Choose from photos', icon: 'images' };

export function useAvatarUpload() {
  const { imagePicker } = useServices();
  const cameraPermission = usePermission('camera');
  const upload = useMutation({ mutationFn: useUserActions().uploadAvatar });

  async function selectImage() {
    const actions = cameraPermission.isAvailable
      ? [CAMERA_ACTION, LIBRARY_ACTION]
      : [LIBRARY_ACTION];
    const source = await showDialog({ title: 'Profile photo', actions });
    if (source === 'library') return imagePicker.pickPhoto();
    if (source === 'camera' && (await cameraPermission.requestPermission()))
      return imagePicker.takePhoto();
    return null;
  }

  const [changeAvatar] = useAction(async () => {
    const image = await selectImage();
    if (image) upload.mutate(image);
  });

  return {
    changeAvatar,
    retryUpload: () => upload.mutate(upload.variables),
    isUploading: upload.isPending,
    uploadError: upload.error,
  };
}
