import type { Issuer, VatTreatment } from '@tandem/core/api/invoices';
import { isBusinessAbroad, vatTermsFor } from '@tandem/core/invoices';
import { PercentIcon } from 'phosphor-react-native/src/icons/Percent';
import { useFormState, useWatch } from 'react-hook-form';
import { Chips } from '@/theme/controls/Chips';
import { Disclosure } from '@/theme/controls/Disclosure';
import { optionsOf } from '@/theme/fields/choice';
import { FieldShell } from '@/theme/fields/FieldShell';
import { SwitchField } from '@/theme/fields/SwitchField';
import { TextField } from '@/theme/fields/TextField';
import { useChoiceField } from '@/theme/fields/use-choice-field';
import { TREATMENT_LABELS } from '../wording';
import type { DraftControl } from './draft-values';

const MEANINGS: Record<VatTreatment, string> = {
  standard: 'You charge VAT.',
  notVatPayer: 'No VAT, under article 94 of ZDDV-1.',
  reverseCharge: 'A business in another EU country accounts for the VAT. It needs both VAT IDs.',
  exempt: 'No VAT, on a ground that you give.',
};

const QUESTION =
  'A service to a business in another EU country is as a rule reverse charge, for a small taxpayer too. Your choice is kept for next time.';

interface Props {
  control: DraftControl;
  issuer: Issuer;
}

function Treatments({ control, issuer, applied }: Props & { applied: VatTreatment | null }) {
  const hint = applied ? MEANINGS[applied] : QUESTION;
  const { shell, choice } = useChoiceField({ control, name: 'vatTreatment', label: 'VAT', hint });
  const options = optionsOf(TREATMENT_LABELS).filter(
    ({ value }) => issuer.vatId !== null || value !== 'standard',
  );
  return (
    <FieldShell {...shell}>
      <Chips<string> {...choice} options={options} value={applied} />
    </FieldShell>
  );
}

/** One card while the answer is known. It opens by itself for a business abroad. */
export function VatSection({ control, issuer }: Props) {
  const [chosen, vatRate, pricesIncludeVat, ground] = useWatch({
    control,
    name: ['vatTreatment', 'vatRate', 'pricesIncludeVat', 'exemptionGround'],
  });
  const [recipientAddress, typedVatId, recipientTaxNumber, recipientOperatorId] = useWatch({
    control,
    name: ['recipientAddress', 'recipientVatId', 'recipientTaxNumber', 'recipientOperatorId'],
  });
  const { errors } = useFormState({ control });
  const recipientVatId = typedVatId.trim().toUpperCase();
  const recipient = { recipientAddress, recipientVatId, recipientTaxNumber, recipientOperatorId };
  const asks = !chosen && isBusinessAbroad(issuer, recipient);
  const terms = vatTermsFor(issuer, { vatTreatment: chosen || null, vatRate, pricesIncludeVat });
  const applied = asks ? null : terms.vatTreatment;

  function summary() {
    if (!applied) return { title: 'How does VAT apply?', detail: 'This is a business abroad.' };
    if (applied !== 'standard') {
      const detail = (applied === 'exempt' && ground) || 'No VAT, and the invoice says why';
      return { title: TREATMENT_LABELS[applied], detail };
    }
    const detail = pricesIncludeVat ? 'Included in the prices' : 'Added to the prices';
    return { title: `VAT at ${vatRate.replace('%', '')}%`, detail };
  }

  return (
    <Disclosure
      icon={PercentIcon}
      {...summary()}
      hasError={asks || Boolean(errors.vatTreatment ?? errors.vatRate ?? errors.exemptionGround)}
    >
      <Treatments {...{ control, issuer, applied }} />
      {applied === 'standard' && (
        <>
          <TextField control={control} name="vatRate" kind="decimal" label="VAT rate, %" />
          <SwitchField control={control} name="pricesIncludeVat" label="Prices include VAT" />
        </>
      )}
      {applied === 'exempt' && (
        <TextField
          control={control}
          name="exemptionGround"
          label="Ground of the exemption"
          hint="The article of the law, as it is to be printed."
        />
      )}
    </Disclosure>
  );
}
