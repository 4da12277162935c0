import { ROLE_LABELS } from '@tandem/core/operators';
import { router } from 'expo-router';
import { AddressBookIcon } from 'phosphor-react-native/src/icons/AddressBook';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { useProfile } from '@/data/account';
import { refresh } from '@/data/freshness';
import { withPlan } from '@/data/plan';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { ItemCard } from '@/theme/content/ItemCard';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { InvitationPrompt } from './InvitationPrompt';
import { useOperatorsQuery } from './use-operators';

export function OperatorsScreen() {
  const query = useOperatorsQuery();
  const { email } = useProfile();
  return (
    <Screen
      title="Operators"
      onRefresh={() => refresh()}
      actions={
        <Button
          label="Create an operator"
          onPress={withPlan(() => router.push('/operators/new'))}
        />
      }
    >
      <InvitationPrompt />
      <Loaded
        query={query}
        empty={
          <Empty
            icon={BuildingsIcon}
            title="No operators yet"
            message={`Ask a company that you fly for to invite ${email}, or create your own.`}
          />
        }
      >
        {(operators) =>
          operators.map(({ id, name, role, subscribed }) => (
            <ItemCard
              key={id}
              icon={BuildingsIcon}
              title={name}
              detail={ROLE_LABELS[role]}
              pill={subscribed ? null : { label: 'Read-only', tone: 'warning' }}
              onPress={() => router.push(`/operators/${id}`)}
            />
          ))
        }
      </Loaded>
      <ItemCard
        icon={AddressBookIcon}
        title="Operators I bill"
        detail="Those that do not use the app"
        onPress={() => router.push('/contacts')}
      />
    </Screen>
  );
}
