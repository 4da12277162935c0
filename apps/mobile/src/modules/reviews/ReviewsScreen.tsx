import { diallable } from '@tandem/core/phones';
import { DAYS_TO_ASK, isUnasked, type Passenger, reviewMessage } from '@tandem/core/reviews';
import { router } from 'expo-router';
import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import { composeText } from '@/adapters/system/sms';
import { useProfile } from '@/data/account';
import { useLogbookQuery } from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Card } from '@/theme/content/Card';
import { Empty } from '@/theme/feedback/Empty';
import { Loaded } from '@/theme/feedback/Loaded';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { Text } from '@/theme/content/Text';
import { markAsked, PassengerCard } from './PassengerCard';
import { useRecentPassengers } from './use-passengers';

const editRequest = () => router.push('/settings/reviews');

const askWith = (message: string) => async (passenger: Passenger) => {
  if (await composeText(diallable(passenger.phone), message)) await markAsked(passenger, true);
};

export function ReviewsScreen() {
  const { name, reviewUrl, reviewText } = useProfile();
  const passengers = useRecentPassengers();
  const next = passengers.find(isUnasked);
  const message = reviewUrl && reviewMessage({ name, reviewUrl, reviewText });
  const ask = message ? askWith(message) : undefined;

  return (
    <Screen
      title="Reviews"
      aside={`The last ${DAYS_TO_ASK} days`}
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
        isEmpty={() => passengers.length === 0}
        empty={
          <Empty
            icon={ChatTextIcon}
            title="Nobody to ask"
            message="Log a flight with the passenger's phone number, and they appear here."
          />
        }
      >
        {() => (
          <>
            {passengers.map((passenger) => (
              <PassengerCard key={passenger.flights[0].id} passenger={passenger} onSend={ask} />
            ))}
            {!next && <Notice tone="good" message="Everyone has been asked." />}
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
