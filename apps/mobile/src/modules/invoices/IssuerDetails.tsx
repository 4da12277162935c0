import type { FieldErrors } from '@tandem/core/api/errors';
import { invoicesApi, type Issuer } from '@tandem/core/api/invoices';
import { operatorsApi } from '@tandem/core/api/operators';
import { issuerFields } from '@tandem/core/api/profile';
import { issuerProblems } from '@tandem/core/invoices';
import { useState } from 'react';
import type { z } from 'zod';
import { send } from '@/data/api';
import { refresh } from '@/data/freshness';
import { updateProfile } from '@/data/profile';
import { IssuerFields, issuerValues } from '@/modules/profile';
import { useEditForm } from '@/theme/forms/use-edit-form';
import { FormSheet } from '@/theme/layout/FormSheet';
import { Notice } from '@/theme/feedback/Notice';
import { Text } from '@/theme/content/Text';
import type { IssuerId } from './issuer';

interface Props {
  issuerId: IssuerId;
  issuer: Issuer;
}

/** Shows core's problems in a form, where an address has no field but its first line. */
export function addProblems(context: z.RefinementCtx, problems: FieldErrors) {
  for (const [field, message] of Object.entries(problems)) {
    const path = /address$/i.test(field) ? [field, 'street'] : [field];
    context.addIssue({ code: 'custom', path, message });
  }
}

async function saveDetails(issuerId: IssuerId, body: z.output<typeof issuerFields>) {
  if (issuerId) {
    await send(operatorsApi.update, { params: { id: issuerId }, body });
  } else {
    await updateProfile(body);
    await refresh(invoicesApi.overview, invoicesApi.get);
  }
}

export function IssuerDetailsSheet({ issuerId, issuer, onClose }: Props & { onClose: () => void }) {
  const form = useEditForm({
    schema: issuerFields.superRefine((details, context) =>
      addProblems(context, issuerProblems({ ...details, name: issuer.name })),
    ),
    saved: issuerValues(issuer),
    async onSubmit(changes) {
      await saveDetails(issuerId, changes);
      onClose();
    },
  });
  return (
    <FormSheet
      anyPlan
      title={issuerId ? 'Company details' : 'Your details'}
      onClose={onClose}
      form={form}
      saveLabel="Save details"
    >
      <Text colour="muted">Every invoice must carry these. You enter them once.</Text>
      <IssuerFields control={form.control} />
    </FormSheet>
  );
}

/** Asks in place for whatever the issuer lacks. */
export function MissingIssuerDetails(props: Props) {
  const [asking, setAsking] = useState(false);
  const problems = Object.values(issuerProblems(props.issuer));
  return (
    <>
      {problems.length > 0 && (
        <Notice
          tone="warning"
          title={props.issuerId ? "The company's details are needed" : 'Your details are needed'}
          message={`${problems.join('. ')}.`}
          action={{ label: 'Add details', onPress: () => setAsking(true) }}
        />
      )}
      {asking && <IssuerDetailsSheet {...props} onClose={() => setAsking(false)} />}
    </>
  );
}
