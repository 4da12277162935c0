import { formatDate } from '@tandem/core/dates';
import {
  diallable,
  flightsToAsk,
  type ReachableFlight,
  reachableFlights,
  reviewMessage,
} from '@tandem/core/reviews';
import { router } from 'expo-router';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { composeText } from '@/adapters/system/sms';
import { useProfile } from '@/data/account';
import { useToday } from '@/data/clock';
import { markReviewAsked, useTodaysFlights } from '@/modules/flights';
import { useLogbookQuery } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { Empty } from '@/theme/feedback/Empty';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { PassengerCard } from './PassengerCard';

const editRequest = () => router.push('/settings/reviews');

const askWith = (message: string) => async (flight: ReachableFlight) => {
  if (await composeText(diallable(flight.passengerPhone), message)) {
    await markReviewAsked(flight.id);
  }
};

export function ReviewsScreen() {
  const { name, reviewUrl, reviewText } = useProfile();
  const flights = reachableFlights(useTodaysFlights());
  const [next] = flightsToAsk(flights);
  const message = reviewUrl && reviewMessage({ name, reviewUrl, reviewText });
  const ask = message ? askWith(message) : undefined;

  return (
    <Screen
      title="Reviews"
      aside={formatDate(useToday(), 'weekday')}
      actions={
        ask ? (
          next && <Button icon={ChatTextIcon} label="Send next" onPress={() => ask(next)} />
        ) : (
          <Button label="Add review link" onPress={editRequest} />
        )
      }
    >
      {!ask && <Notice message="Add your review link once. Then each passenger takes one tap." />}
      <Loaded
        query={useLogbookQuery()}
        isEmpty={() => flights.length === 0}
        empty={
          <Empty
            icon={ChatTextIcon}
            title="Nobody to ask today"
            message="Log a flight with the passenger's phone number, and they appear here."
          />
        }
      >
        {() => (
          <>
            {!next && <Notice tone="good" message="Everyone has been asked today." />}
            {flights.map((flight) => (
              <PassengerCard key={flight.id} flight={flight} onSend={ask} />
            ))}
          </>
        )}
      </Loaded>
      {message ? (
        <>
          <SectionLabel>Your message</SectionLabel>
          <Card>
            <Text>{message}</Text>
            <Button compact variant="secondary" label="Edit message" onPress={editRequest} />
          </Card>
        </>
      ) : null}
    </Screen>
  );
}
