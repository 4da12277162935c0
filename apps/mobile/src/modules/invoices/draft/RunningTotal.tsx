import {
  freeLine,
  type Issuer,
  typedVatRate,
  type UnbilledFlight,
} from '@tandem/core/api/invoices';
import { groupFlights, invoiceTotals, lacksFee, vatTermsFor } from '@tandem/core/invoices';
import { formatEuros } from '@tandem/core/money';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Text } from '@/theme/content/Text';
import type { DraftControl } from './draft-values';

const typedQuantity = freeLine.omit({ description: true });

interface Props {
  control: DraftControl;
  issuer: Issuer;
  flights: UnbilledFlight[] | undefined;
}

/** A line counts from the moment that it can be read. While a fee is missing, there is no total. */
export function RunningTotal({ control, issuer, flights }: Props) {
  const [typedLines, chosen, typedRate, pricesIncludeVat] = useWatch({
    control,
    name: ['lines', 'vatTreatment', 'vatRate', 'pricesIncludeVat'],
  });
  const flightLines = useMemo(
    () => (flights && !flights.some(lacksFee) ? groupFlights(flights) : undefined),
    [flights],
  );
  const freeLines = typedLines.flatMap((line) => typedQuantity.safeParse(line).data ?? []);
  const vatRate = typedVatRate.safeParse(typedRate).data ?? '';
  const terms = vatTermsFor(issuer, { vatTreatment: chosen || null, vatRate, pricesIncludeVat });
  const totals =
    flightLines && terms.vatRate && invoiceTotals([...flightLines, ...freeLines], terms);

  return (
    <View accessible className="grow justify-center pl-1">
      <Text variant="label">{terms.vatTreatment === 'standard' ? 'Total with VAT' : 'Total'}</Text>
      <Text variant="title">{totals ? formatEuros(totals.grossTotal) : '—'}</Text>
    </View>
  );
}
