import { router } from 'expo-router';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { appVersion } from '@/adapters/system/app-settings';
import { useProfile } from '@/data/account';
import { usePlanState } from '@/data/plan';
import { AccountActions } from '@/modules/account';
import { Chips } from '@/theme/controls/Chips';
import { optionsOf } from '@/theme/fields/choice';
import { ItemCard } from '@/theme/content/ItemCard';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { chooseSkin, useChosenSkin } from '@/theme/look/skin';
import { Text } from '@/theme/content/Text';
import { showFailure } from '@/theme/feedback/toast';
import { SignOut } from './SignOut';

const SKINS = optionsOf({ system: 'Automatic', light: 'Light', dark: 'Dark' });

const PLAN_PILLS = {
  trial: { label: 'Trial', tone: 'warning' },
  active: { label: 'Active', tone: 'good' },
  readOnly: { label: 'Read-only', tone: 'danger' },
} as const;

export function SettingsScreen() {
  const profile = useProfile();
  const open = (path: string) => () => router.push(path);
  return (
    <Screen title="Settings">
      <ItemCard
        icon={UserIcon}
        title="Profile"
        detail={`${profile.name}\n${profile.email}`}
        onPress={open('/settings/profile')}
      />
      <ItemCard
        icon={ReceiptIcon}
        title="Invoice details"
        detail="Address, IBAN and tax"
        onPress={open('/settings/invoice-details')}
      />
      <ItemCard
        icon={ChatTextIcon}
        title="Review message"
        detail={profile.reviewUrl ? 'Your link and message' : 'No review link yet'}
        onPress={open('/settings/reviews')}
      />
      <ItemCard
        icon={SealCheckIcon}
        title="Plan"
        pill={PLAN_PILLS[usePlanState()]}
        onPress={open('/plan')}
      />

      <SectionLabel>Flying</SectionLabel>
      <ItemCard icon={MountainsIcon} title="Sites" onPress={open('/sites')} />
      <ItemCard icon={BuildingsIcon} title="Operators" onPress={open('/operators')} />

      <SectionLabel>Appearance</SectionLabel>
      <Chips
        label="Appearance"
        options={SKINS}
        value={useChosenSkin()}
        onChange={(skin) => void chooseSkin(skin).catch(showFailure)}
      />

      <SectionLabel>Account</SectionLabel>
      <SignOut />
      <AccountActions />
      <Text variant="detail" className="pt-2 text-center">
        Tandem Logbook {appVersion}
      </Text>
    </Screen>
  );
}
