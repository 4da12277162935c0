import { invoicesApi } from '@tandem/core/api/invoices';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { usePagedApi } from '@/data/queries';
import { isAdminOf, OperatorChips, useOperatorChoice, useOperators } from '@/modules/operators';
import { Empty } from '@/theme/feedback/Empty';
import { Loaded } from '@/theme/feedback/Loaded';
import { Screen } from '@/theme/layout/Screen';
import { List } from '@/theme/lists/List';
import { listHref } from '../issuer';
import { InvoiceCard } from './InvoiceCard';

const NONE_YET = (
  <Empty
    icon={ReceiptIcon}
    title="None yet"
    message="When a pilot issues an invoice to an operator that you run, it appears here with its payment code."
  />
);

function Received({ operatorId }: { operatorId: string }) {
  const invoices = usePagedApi(invoicesApi.received, { query: { operatorId } }, { persist: true });
  return (
    <Loaded query={invoices} empty={NONE_YET}>
      {(items) => (
        <List
          items={items}
          keyOf={({ id }) => id}
          renderItem={(invoice) => <InvoiceCard invoice={invoice} party={invoice.issuerName} />}
          onEndReached={invoices.loadMore}
          loadingMore={invoices.loadingMore}
          onRefresh={invoices.refetch}
        />
      )}
    </Loaded>
  );
}

/** What pilots have billed an operator, for its admins to read and pay. */
export function ReceivedScreen({ operatorId }: { operatorId: string | undefined }) {
  const choice = useOperatorChoice(useOperators().filter(isAdminOf), operatorId);
  const { operator } = choice;
  return (
    <Screen
      title="From pilots"
      aside={choice.soleName}
      back={listHref(operator?.id)}
      scroll={false}
    >
      <OperatorChips {...choice} />
      {operator ? <Received operatorId={operator.id} /> : NONE_YET}
    </Screen>
  );
}
