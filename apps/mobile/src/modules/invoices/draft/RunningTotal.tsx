import {
  freeLine,
  type Issuer,
  typedVatRate,
  type UnbilledFlight,
} from '@tandem/core/api/invoices';
import { groupFlights, invoiceTotals, isVatPayer, vatTermsFor } from '@tandem/core/invoices';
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

/** A line counts from the moment that its quantity and price can be read. */
export function RunningTotal({ control, issuer, flights }: Props) {
  const [typedLines, typedRate, pricesIncludeVat] = useWatch({
    control,
    name: ['lines', 'vatRate', 'pricesIncludeVat'],
  });
  const flightLines = useMemo(() => flights && groupFlights(flights), [flights]);
  const freeLines = typedLines.flatMap((line) => typedQuantity.safeParse(line).data ?? []);
  const vatRate = typedVatRate.safeParse(typedRate).data;
  const totals =
    flightLines && vatRate
      ? invoiceTotals(
          [...flightLines, ...freeLines],
          vatTermsFor(issuer, { vatRate, pricesIncludeVat }),
        )
      : undefined;

  return (
    <View accessible className="grow justify-center pl-1">
      <Text variant="label">{isVatPayer(issuer) ? 'Total with VAT' : 'Total'}</Text>
      <Text variant="title">{totals ? formatEuros(totals.grossTotal) : '—'}</Text>
    </View>
  );
}
