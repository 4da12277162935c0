import type { Contact } from '@tandem/core/api/contacts';
import { joined } from '@tandem/core/fields';
import { formatEuros } from '@tandem/core/money';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { useState } from 'react';
import { withPlan } from '@/data/plan';
import {
  archivedLast,
  archivePill,
  OutboxNotice,
  refreshLogbook,
  useLogbookQuery,
} from '@/modules/sync';
import { Button } from '@/theme/controls/Button';
import { Empty } from '@/theme/feedback/Empty';
import { ItemCard } from '@/theme/content/ItemCard';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { ContactSheet } from './ContactSheet';

function detailOf({ usualFee, address }: Contact) {
  return joined(usualFee && `${formatEuros(usualFee)} a flight`, address?.city);
}

export function ContactsScreen() {
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const query = useLogbookQuery('contacts');
  const edited = query.data?.contacts.find(({ id }) => id === editing?.id);
  return (
    <Screen
      title="Operators I bill"
      onRefresh={refreshLogbook}
      actions={<Button label="Add an operator" onPress={withPlan(() => setEditing({}))} />}
    >
      <OutboxNotice about="contacts" />
      <Loaded
        query={query}
        isEmpty={({ contacts }) => !contacts.some(({ isPrivate }) => isPrivate)}
        empty={
          <Empty
            icon={BuildingsIcon}
            title="No operators yet"
            message="Add an operator that does not use this app, to tag, filter and bill your flights for it."
          />
        }
      >
        {(logbook) =>
          archivedLast(logbook.contacts.filter(({ isPrivate }) => isPrivate)).map((contact) => (
            <ItemCard
              key={contact.id}
              icon={BuildingsIcon}
              title={contact.name}
              detail={detailOf(contact)}
              pill={archivePill(contact, logbook)}
              onPress={() => setEditing({ id: contact.id })}
            />
          ))
        }
      </Loaded>
      {editing && <ContactSheet contact={edited} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
