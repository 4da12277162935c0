import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { useEffect, useState } from 'react';
import { deviceStorage } from '@/adapters/storage/storage';
import { homeScreenToJoin } from '@/adapters/system/home-screen';
import { Notice } from '@/theme/feedback/Notice';

const STEPS = {
  ios: 'Tap Share, then Add to Home Screen. There, sign in with the code from the e-mail, not its link.',
  android: "Open the browser's menu, then tap Add to Home screen or Install app.",
};

const dismissed = deviceStorage<true>('install-notice-dismissed');

/** Says how to put the web app on the home screen, until the pilot has read it. */
export function InstallNotice() {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    if (homeScreenToJoin) void dismissed.read().then((read) => setShown(!read));
  }, []);

  if (!homeScreenToJoin || !shown) return null;
  return (
    <Notice
      icon={DeviceMobileIcon}
      title="Keep this app on your home screen"
      message={`It then shows your scans with no signal too. ${STEPS[homeScreenToJoin]}`}
      action={{
        label: 'Got it',
        onPress: () => dismissed.write(true).finally(() => setShown(false)),
      }}
    />
  );
}
