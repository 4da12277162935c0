import { router } from 'expo-router';
import { CompassIcon } from 'phosphor-react-native/src/icons/Compass';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { Screen } from '@/theme/layout/Screen';

export function NotFoundScreen() {
  return (
    <Screen
      title="Not found"
      back={false}
      actions={<Button label="Go to Today" onPress={() => router.dismissTo('/')} />}
    >
      <Empty icon={CompassIcon} title="Nothing here" message="The link may be old or mistyped." />
    </Screen>
  );
}
