import { type Operator, operatorFields, operatorsApi } from '@tandem/core/api/operators';
import { send } from '@/data/api';
import { IssuerFields, issuerValues } from '@/modules/profile';
import { Button } from '@/theme/controls/Button';
import { TextField } from '@/theme/fields/TextField';
import { TimezoneField } from '@/theme/fields/TimezoneField';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { Loaded } from '@/theme/feedback/Loaded';
import { goBack } from '@/theme/layout/navigation';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { SectionLabel } from '@/theme/content/SectionLabel';
import { showToast } from '@/theme/feedback/toast';
import { useOperatorQuery } from './use-operators';

const TITLE = 'Company details';

interface Props {
  operator: Operator;
  details: NonNullable<Operator['issuerDetails']>;
}

function DetailsForm({ operator: { id, name, timezone }, details }: Props) {
  const form = useEditForm({
    schema: operatorFields,
    saved: { name, timezone, ...issuerValues(details) },
    onSubmit: async (body) => {
      await send(operatorsApi.update, { params: { id }, body });
      showToast('Saved');
      goBack(`/operators/${id}`);
    },
  });
  useLeaveGuard(form);

  return (
    <Screen
      title={TITLE}
      back={`/operators/${id}`}
      problem={form.problem}
      actions={<Button label="Save" onPress={form.submit} />}
    >
      <TextField control={form.control} name="name" kind="name" label="Company name" />
      <TimezoneField control={form.control} name="timezone" label="Timezone" />
      <SectionLabel aside="Issued ones stay as they are">For new invoices</SectionLabel>
      <IssuerFields control={form.control} />
    </Screen>
  );
}

export function EditOperatorScreen({ id }: { id: string }) {
  const query = useOperatorQuery(id);
  const operator = query.data;
  if (operator?.issuerDetails) {
    return <DetailsForm operator={operator} details={operator.issuerDetails} />;
  }
  return (
    <Screen title={TITLE} back="/operators">
      <Loaded query={query}>{() => <Notice message="Only an admin can change these." />}</Loaded>
    </Screen>
  );
}
