import { countOf } from '@tandem/core/fields';
import { isUnasked } from '@tandem/core/reviews';
import { router } from 'expo-router';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { ItemCard } from '@/theme/content/ItemCard';
import { useRecentPassengers } from './use-passengers';

/** It stays once everyone has been asked, as the way back to Undo. */
export function ReviewPrompt() {
  const passengers = useRecentPassengers();
  if (passengers.length === 0) return null;
  const waiting = passengers.filter(isUnasked).length;
  return (
    <ItemCard
      icon={ChatTextIcon}
      iconTone={waiting > 0 ? undefined : 'good'}
      title={waiting > 0 ? `${countOf(waiting, 'passenger')} to ask` : 'Everyone has been asked'}
      detail="for a review"
      onPress={() => router.push('/reviews')}
    />
  );
}
