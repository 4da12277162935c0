import { joined } from '@tandem/core/fields';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import { useFormState, useWatch } from 'react-hook-form';
import { OperatorField } from '@/modules/contacts';
import { SiteField } from '@/modules/sites';
import { useLogbook } from '@/modules/sync';
import { Disclosure } from '@/theme/controls/Disclosure';
import { useFeeOfOperator } from '../form/use-fee-of-operator';
import { gearSummary } from '../wording';
import { FollowedFields } from './RowDetails';
import { cellOf, type DayForm } from './use-day-form';

/** Where, for whom and on what the day was flown. Mostly as last time, so it starts folded. */
export function DayDetails({ form }: { form: DayForm }) {
  const { control } = form;
  const { names } = useLogbook();
  const [operatorId, first] = useWatch({ control, name: ['operatorId', 'rows.0'] });
  const errors = useFormState({ control, name: 'rows.0' }).errors.rows?.[0];
  const feeOf = useFeeOfOperator({ operatorId, pilotFee: first.pilotFee });
  return (
    <Disclosure
      icon={MountainsIcon}
      title={joined(
        names.get(first.siteId) ?? 'No site yet',
        names.get(operatorId) ?? 'no operator',
      )}
      detail={gearSummary(first, names)}
      hasError={first.siteId === '' || Boolean(errors?.siteId)}
    >
      <SiteField {...cellOf(form, 0, 'siteId', 'Site')} accessibilityLabel="Site" />
      <OperatorField
        control={control}
        name="operatorId"
        label="Operator"
        onEdit={(id) => form.setFees(feeOf(id))}
      />
      <FollowedFields form={form} index={0} />
    </Disclosure>
  );
}
