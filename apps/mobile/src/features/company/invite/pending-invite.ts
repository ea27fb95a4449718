import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAppServices, type DeviceStorage } from '../../../app-services';

const STORAGE_KEY = 'pending-invite';

/** The token is stored on the device, so that it survives sign-in, Profile setup and a restart. */
export function savePendingInvite(storage: DeviceStorage, token: string): Promise<void> {
  return storage.setItem(STORAGE_KEY, token);
}

async function openPendingInvite(storage: DeviceStorage): Promise<void> {
  const token = await storage.getItem(STORAGE_KEY);
  if (token === null) return;
  await storage.removeItem(STORAGE_KEY);
  router.navigate({ pathname: '/accept-invite', params: { token } });
}

/** Opens the stored invite whenever the signed-in screens gain focus. */
export function usePendingInviteRedirect(): void {
  const { deviceStorage } = useAppServices();
  useFocusEffect(useCallback(() => void openPendingInvite(deviceStorage), [deviceStorage]));
}
