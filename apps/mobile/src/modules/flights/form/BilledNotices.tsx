import type { Flight } from '@tandem/core/api/flights';
import { invoicesApi } from '@tandem/core/api/invoices';
import { router } from 'expo-router';
import { useApi } from '@/data/queries';
import { useRunsOperator } from '@/modules/operators';
import { Notice } from '@/theme/feedback/Notice';

const unlocks = (money: string) => `to change its ${money}, date or operator, or to delete it.`;

/** Leads to the invoice that has this line, once the server has said which it is. */
function InvoiceNotice(query: { lineId: string; issuerId?: string }) {
  const invoice = useApi(invoicesApi.list, { query }).data?.items[0];
  const whose = query.issuerId ? 'its operator’s' : 'your';
  return (
    <Notice
      message={`This flight is on ${whose} invoice. Void that ${unlocks(query.issuerId ? 'price' : 'price, fee')}`}
      action={
        invoice && {
          label: `Open invoice ${invoice.number}`,
          onPress: () => router.push(`/invoices/${invoice.id}`),
        }
      }
    />
  );
}

/** Says which issued invoices lock a flight: the pilot's own, its operator's, or both. */
export function BilledNotices({ flight }: { flight: Flight }) {
  const { invoiceLineId, operatorInvoiceLineId, operatorId } = flight;
  const issuerId = operatorId ?? undefined;
  const runsIt = useRunsOperator(issuerId);
  return (
    <>
      {invoiceLineId && <InvoiceNotice lineId={invoiceLineId} />}
      {operatorInvoiceLineId &&
        (runsIt ? (
          <InvoiceNotice lineId={operatorInvoiceLineId} issuerId={issuerId} />
        ) : (
          <Notice
            message={`This flight is on its operator’s invoice. Ask them to void that ${unlocks('price')}`}
          />
        ))}
    </>
  );
}
