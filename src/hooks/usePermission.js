import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from 'context/ServicesContext';

function selectPermissionApi({ reminders, health, contacts, imagePicker }, name) {
  const camera = {
    getPermission: imagePicker.getCameraPermission,
    requestPermission: imagePicker.requestCameraPermission,
  };
  return { notifications: reminders, health, contacts, camera }[name];
}

/**
 * `name` is 'notifications', 'health', 'contacts' or 'camera'. `status` is 'granted',
 * 'undetermined', 'denied' or 'unavailable', and is read again on foreground.
 */
export function usePermission(name) {
  const permissionApi = selectPermissionApi(useServices(), name);
  const queryClient = useQueryClient();
  const queryKey = ['system', 'permission', name];
  const { data: status = 'unavailable' } = useQuery({
    queryKey,
    queryFn: () => permissionApi.getPermission(),
    staleTime: 0,
  });

  /** Resolves with whether the permission is granted. */
  async function requestPermission() {
    const requestedStatus = await permissionApi.requestPermission();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, requestedStatus);
    return requestedStatus === 'granted';
  }

  return {
    isGranted: status === 'granted',
    isDenied: status === 'denied',
    /** Whether to show the feature: it has the permission, or can still ask for it. */
    isAvailable: status === 'granted' || status === 'undetermined',
    requestPermission,
  };
}
