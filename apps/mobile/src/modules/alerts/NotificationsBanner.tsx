import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import { openSystemSettings } from '@/adapters/system/links';
import { Notice } from '@/theme/feedback/Notice';
import { askForNotifications, useNotificationPermission } from './permission';

const ACTIONS = {
  askable: { label: 'Turn them on', onPress: askForNotifications },
  denied: { label: 'Open settings', onPress: openSystemSettings },
};

export function NotificationsBanner() {
  const permission = useNotificationPermission();
  if (permission === null || permission === 'granted') return null;
  return (
    <Notice
      tone="warning"
      icon={BellSlashIcon}
      title="Notifications are off"
      message="You get no alerts before an expiry or inspection, and no evening reminder for reviews."
      action={ACTIONS[permission]}
    />
  );
}
