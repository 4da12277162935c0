import type { Invoice } from '@tandem/core/api/invoices';
import { formatDate, type IsoDate } from '@tandem/core/dates';
import { cashCollectedFor, dueDateOf, flightsOn, servicePeriodOf } from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { formatIban } from '@tandem/core/tax';
import { useToday } from '@/data/clock';
import { Card } from '@/theme/content/Card';
import { DetailLine } from '@/theme/content/DetailLine';
import { LeadBlock } from '@/theme/content/LeadBlock';
import { LineCard } from './LineCard';
import { formatDays, statusPill, TREATMENT_LABELS } from './wording';

export function InvoiceAmounts({ invoice, label }: { invoice: Invoice; label: string }) {
  const today = useToday();
  const vat =
    invoice.vatTreatment === 'standard'
      ? { label: `VAT ${invoice.vatRate}%`, value: formatEuros(invoice.vatTotal) }
      : { label: 'VAT', value: TREATMENT_LABELS[invoice.vatTreatment] };
  return (
    <LeadBlock
      label={label}
      figure={formatEuros(invoice.grossTotal)}
      facts={[
        { label: 'Net', value: formatEuros(invoice.netTotal) },
        vat,
        { label: 'Status', value: statusPill(invoice, today).label },
      ]}
    />
  );
}

export function InvoiceLines({ invoice }: { invoice: Invoice }) {
  return invoice.lines.map((line) => <LineCard key={line.id} line={line} />);
}

/** For a draft, `issueDate` is today: the dates are those that it would get. */
export function InvoiceFacts({ invoice, issueDate }: { invoice: Invoice; issueDate: IsoDate }) {
  const { issuer } = invoice;
  const cash = cashCollectedFor(flightsOn(invoice.lines));
  const facts = {
    To: invoice.recipientName,
    Address: invoice.wording.recipientAddress.join(', '),
    'VAT ID': invoice.recipientVatId,
    'Tax number': invoice.recipientTaxNumber,
    From: issuer.name,
    IBAN: issuer.iban && formatIban(issuer.iban),
    'Invoice date': formatDate(issueDate, 'short'),
    Service: formatDays(servicePeriodOf(invoice, issueDate)),
    Due: formatDate(dueDateOf(invoice, issueDate), 'short'),
    Prices: invoice.pricesIncludeVat && 'Include VAT',
    Exemption: invoice.exemptionGround,
    'Cash collected': cash && `${formatEuros(cash)}, not taken off`,
    Replaces: invoice.replacesNumber,
    Note: invoice.note,
  };
  return (
    <Card>
      {Object.entries(facts).map(([label, value]) =>
        value ? <DetailLine key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
}
