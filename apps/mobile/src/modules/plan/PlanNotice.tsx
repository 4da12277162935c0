import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { openPaywall, usePlanState } from '@/data/plan';
import { ItemCard } from '@/theme/content/ItemCard';
import { useTrialLeft } from './use-trial-left';

export function PlanNotice() {
  const state = usePlanState();
  const trialLeft = useTrialLeft();
  if (state === 'active') return null;
  return state === 'trial' ? (
    <ItemCard icon={HourglassIcon} title={`Trial: ${trialLeft}`} onPress={openPaywall} />
  ) : (
    <ItemCard
      icon={LockIcon}
      iconTone="danger"
      title="Your account is read-only"
      detail="Choose a plan to make new entries"
      onPress={openPaywall}
    />
  );
}
