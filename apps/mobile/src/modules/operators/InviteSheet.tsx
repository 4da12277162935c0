import { newMember } from '@tandem/core/api/operators';
import { ROLE_LABELS } from '@tandem/core/operators';
import { ChipsField } from '@/theme/fields/ChipsField';
import { optionsOf } from '@/theme/fields/choice';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { FormSheet } from '@/theme/layout/FormSheet';
import { invite } from './invite';

export const ROLE_HINT =
  'Pilots claim shifts and see the roster. Admins also run members, shifts, reservations and invoices, and see all the figures.';

export function InviteSheet({ operatorId, onClose }: { operatorId: string; onClose: () => void }) {
  const form = useSchemaForm({
    schema: newMember,
    defaultValues: { email: '', role: 'pilot' },
    onSubmit: async (body) => {
      await invite(operatorId, body);
      onClose();
    },
  });

  // The operator's plan counts here, not the admin's own.
  return (
    <FormSheet
      anyPlan
      title="Invite a pilot"
      saveLabel="Send invitation"
      form={form}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="E-mail address"
        hint="The one that they sign in with."
        autoFocus
      />
      <ChipsField
        control={form.control}
        name="role"
        label="Role"
        hint={ROLE_HINT}
        options={optionsOf(ROLE_LABELS)}
      />
    </FormSheet>
  );
}
