import type { Contact } from '@tandem/core/api/contacts';
import { joined } from '@tandem/core/fields';
import { formatEuros } from '@tandem/core/money';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { useState } from 'react';
import { withPlan } from '@/data/plan';
import { archivedLast, archivePill, refreshLogbook, useLogbookQuery } from '@/modules/sync';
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
  const [editing, setEditing] = useState<{ contact?: Contact } | null>(null);
  return (
    <Screen
      title="Private operators"
      onRefresh={refreshLogbook}
      actions={<Button label="Add an operator" onPress={withPlan(() => setEditing({}))} />}
    >
      <Loaded
        query={useLogbookQuery()}
        isEmpty={({ contacts }) => !contacts.some(({ isPrivate }) => isPrivate)}
        empty={
          <Empty
            icon={BuildingsIcon}
            title="No private operators"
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
              onPress={() => setEditing({ contact })}
            />
          ))
        }
      </Loaded>
      {editing && <ContactSheet {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
