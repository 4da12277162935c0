import { type InvoiceFilter, type InvoiceOverview, invoicesApi } from '@tandem/core/api/invoices';
import { countOf } from '@tandem/core/fields';
import { formatEuros, sumAmounts } from '@tandem/core/money';
import { router } from 'expo-router';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { TrayArrowDownIcon } from 'phosphor-react-native/src/icons/TrayArrowDown';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { usePagedApi } from '@/data/queries';
import { isAdminOf, useOperators } from '@/modules/operators';
import { Button } from '@/theme/controls/Button';
import { Chips } from '@/theme/controls/Chips';
import { Empty } from '@/theme/feedback/Empty';
import { optionsOf } from '@/theme/fields/choice';
import { ItemCard } from '@/theme/content/ItemCard';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { List } from '@/theme/lists/List';
import { Loaded } from '@/theme/feedback/Loaded';
import { ScopeChips } from '@/theme/controls/ScopeChips';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { type IssuerId, useEntryGuard, useOverview } from '../issuer';
import { ReadyToBill } from './ReadyToBill';
import { QueryState } from '../Waiting';
import { InvoiceCard } from './InvoiceCard';

type Filter = NonNullable<InvoiceFilter['status']> | 'all';

const FILTERS = optionsOf<Filter>({
  all: 'All',
  issued: 'Unpaid',
  overdue: 'Overdue',
  paid: 'Paid',
  draft: 'Drafts',
  void: 'Void',
});

function Owed({ overview: { unpaid, overdue, unbilled } }: { overview: InvoiceOverview }) {
  return (
    <LeadBlock
      label={unpaid.count > 0 ? `Unpaid · ${countOf(unpaid.count, 'invoice')}` : 'Unpaid'}
      figure={formatEuros(unpaid.total)}
      facts={[
        { label: 'Overdue', value: formatEuros(overdue.total) },
        { label: 'Not yet billed', value: formatEuros(sumAmounts(unbilled.map((m) => m.total))) },
      ]}
    />
  );
}

function NoInvoices({ filtered }: { filtered: boolean }) {
  return filtered ? (
    <Empty icon={ReceiptIcon} title="None of these" message="Choose All to see every invoice." />
  ) : (
    <Empty
      icon={ReceiptIcon}
      title="No invoices yet"
      message="Bill flights with a payment code that a banking app scans."
    />
  );
}

export function InvoicesScreen({ issuerId }: { issuerId: IssuerId }) {
  const [filter, setFilter] = useState<Filter>('all');
  const status = filter === 'all' ? undefined : filter;
  const overview = useOverview(issuerId);
  const companies = useOperators().filter(isAdminOf);
  const asEntry = useEntryGuard(issuerId);
  const invoices = usePagedApi(
    invoicesApi.list,
    { query: { issuerId, status } },
    { persist: true },
  );
  const startNew = asEntry(() => router.push({ pathname: '/invoices/new', params: { issuerId } }));

  const filters = (
    <>
      <SectionLabel
        action={{
          label: 'For the accountant',
          onPress: () => router.push({ pathname: '/invoices/accountant', params: { issuerId } }),
        }}
      >
        Invoices
      </SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="px-4"
      >
        <Chips label="Show" options={FILTERS} value={filter} onChange={setFilter} />
      </ScrollView>
    </>
  );
  return (
    <Screen
      title="Invoices"
      scroll={false}
      actions={<Button label="New invoice" onPress={startNew} />}
    >
      <ScopeChips
        label="Whose invoices"
        operators={companies}
        operatorId={issuerId}
        onChange={(chosen) => router.setParams({ issuerId: chosen ?? '' })}
      />
      <Loaded query={overview}>
        {(figures) => (
          <List
            items={invoices.data ?? []}
            keyOf={({ id }) => id}
            renderItem={(invoice) => (
              <InvoiceCard invoice={invoice} party={invoice.recipientName} />
            )}
            header={
              <>
                <Owed overview={figures} />
                {issuerId && (
                  <ItemCard
                    icon={TrayArrowDownIcon}
                    title="From pilots"
                    detail="Invoices issued to the company"
                    onPress={() =>
                      router.push({
                        pathname: '/invoices/received',
                        params: { operatorId: issuerId },
                      })
                    }
                  />
                )}
                <ReadyToBill issuerId={issuerId} overview={figures} />
                {(invoices.data?.length !== 0 || status) && filters}
              </>
            }
            empty={
              invoices.data ? (
                <NoInvoices filtered={status !== undefined} />
              ) : (
                <QueryState query={invoices} />
              )
            }
            onEndReached={invoices.loadMore}
            loadingMore={invoices.loadingMore}
            onRefresh={() => Promise.all([overview.refetch(), invoices.refetch()])}
          />
        )}
      </Loaded>
    </Screen>
  );
}
