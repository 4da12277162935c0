import { countOf } from '@tandem/core/fields';
import { flightsToAsk } from '@tandem/core/reviews';
import { router } from 'expo-router';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { useTodaysFlights } from '@/modules/flights';
import { ItemCard } from '@/theme/content/ItemCard';

export function ReviewPrompt() {
  const waiting = flightsToAsk(useTodaysFlights()).length;
  if (waiting === 0) return null;
  return (
    <ItemCard
      icon={ChatTextIcon}
      title={`${countOf(waiting, 'passenger')} to ask`}
      detail="for a review"
      onPress={() => router.push('/reviews')}
    />
  );
}
