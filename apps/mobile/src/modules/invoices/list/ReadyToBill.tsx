import type { InvoiceOverview } from '@tandem/core/api/invoices';
import { formatDate } from '@tandem/core/dates';
import { countOf } from '@tandem/core/fields';
import { formatEuros } from '@tandem/core/money';
import { router } from 'expo-router';
import { BuildingsIcon } from 'phosphor-react-native/src/icons/Buildings';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { useState } from 'react';
import { useContacts } from '@/modules/contacts';
import { ItemCard } from '@/theme/content/ItemCard';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { type IssuerId, useEntryGuard } from '../issuer';
import { inBillingOrder } from '../draft/recipients';

const SHOWN_AT_FIRST = 2;

interface Props {
  issuerId: IssuerId;
  overview: InvoiceOverview;
}

/** Each card starts the invoice for that month's flights, or opens the draft that has them. */
export function ReadyToBill({ issuerId, overview }: Props) {
  const contacts = useContacts();
  const asEntry = useEntryGuard(issuerId);
  const [showsAll, setShowsAll] = useState(false);
  const unbilled = inBillingOrder(overview);
  if (unbilled.length === 0) return null;

  const shown = showsAll ? unbilled : unbilled.slice(0, SHOWN_AT_FIRST);
  const nameOf = (operatorId: string) =>
    contacts.find(({ id }) => id === operatorId)?.name ?? 'Operator';
  return (
    <>
      <SectionLabel
        action={
          shown.length < unbilled.length && {
            label: `Show all ${unbilled.length}`,
            onPress: () => setShowsAll(true),
          }
        }
      >
        Ready to bill
      </SectionLabel>
      {shown.map(({ operatorId, month, count, total, draftId }) => (
        <ItemCard
          key={`${month} ${operatorId}`}
          icon={operatorId ? BuildingsIcon : UsersIcon}
          title={operatorId ? nameOf(operatorId) : 'Passengers who pay by invoice'}
          detail={`${formatDate(month, 'month')} · ${countOf(count, 'flight')} · ${formatEuros(total)}`}
          pill={draftId ? { label: 'Draft' } : null}
          onPress={
            draftId
              ? () => router.push(`/invoices/${draftId}`)
              : asEntry(() =>
                  router.push({
                    pathname: '/invoices/new',
                    params: { issuerId, operatorId: operatorId ?? undefined, month },
                  }),
                )
          }
        />
      ))}
    </>
  );
}
