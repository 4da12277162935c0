import type { Issuer } from '@tandem/core/api/invoices';
import { operatorsApi } from '@tandem/core/api/operators';
import { issuerFields } from '@tandem/core/api/profile';
import { issuerProblems } from '@tandem/core/invoices';
import { useState } from 'react';
import type { z } from 'zod';
import { refresh, send } from '@/data/api';
import { updateProfile } from '@/data/profile';
import { IssuerFields, issuerValues } from '@/modules/profile';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { FormSheet } from '@/theme/layout/FormSheet';
import { Notice } from '@/theme/feedback/Notice';
import { Text } from '@/theme/content/Text';
import { addProblems } from './draft/draft-values';
import type { IssuerId } from './issuer';

interface Props {
  issuerId: IssuerId;
  issuer: Issuer;
}

async function saveDetails(issuerId: IssuerId, body: z.output<typeof issuerFields>) {
  if (issuerId) {
    await send(operatorsApi.update, { params: { id: issuerId }, body });
  } else {
    await updateProfile(body);
    await refresh();
  }
}

export function IssuerDetailsSheet({ issuerId, issuer, onClose }: Props & { onClose: () => void }) {
  const form = useSchemaForm({
    schema: issuerFields.superRefine((details, context) =>
      addProblems(context, issuerProblems({ ...details, name: issuer.name })),
    ),
    defaultValues: issuerValues(issuer),
    async onSubmit(details) {
      await saveDetails(issuerId, details);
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
