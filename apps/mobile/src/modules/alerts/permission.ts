import { create } from 'zustand';
import type { NotificationPermission } from '@/adapters/notifications/types';
import { notifier } from '@/adapters/notifications/notifications';
import { deviceStorage } from '@/adapters/storage/storage';

const asked = deviceStorage<boolean>('asked-for-notifications');

/** Null in a browser, and until the pilot has had something to be alerted to. */
export const useNotificationPermission = create<NotificationPermission | null>(() => null);

export async function askForNotifications() {
  if (!notifier) return;
  await asked.write(true);
  useNotificationPermission.setState(await notifier.askPermission());
}

/** Asks once by itself, at the first moment when there is something to schedule. */
export async function checkPermission(isNeeded: boolean) {
  const permission = await notifier?.permission();
  if (permission === 'askable' && !(await asked.read())) {
    if (isNeeded) await askForNotifications();
  } else if (permission) {
    useNotificationPermission.setState(permission);
  }
}
