import { linkRequest } from '@tandem/core/api/sign-in';
import { TRIAL_DAYS } from '@tandem/core/plan';
import { useAccount } from '@/data/account';
import { Button } from '@/theme/controls/Button';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { sendMail, type SentMail } from './sent-mail';
import { Welcome } from './Welcome';

export function EmailStep({ email, onSent }: { email: string; onSent: (mail: SentMail) => void }) {
  const ending = useAccount((account) => account.ending);
  const form = useSchemaForm({
    schema: linkRequest,
    defaultValues: { email },
    onSubmit: async (body) => onSent(await sendMail(body.email)),
  });

  return (
    <Screen
      title="Sign in"
      back={false}
      problem={form.problem}
      actions={
        <Button label="Send link" busy={form.formState.isSubmitting} onPress={form.submit} />
      }
    >
      {ending === 'expired' && (
        <Notice
          tone="warning"
          title="Your sign-in has ended"
          message="Sign in again. Changes waiting to be sent are still on this device."
        />
      )}
      {ending === 'deleted' && (
        <Notice title="This account was deleted" message="Nothing of it is left on this device." />
      )}
      <Welcome />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="E-mail"
        placeholder="you@example.com"
        hint={`We send a link, so there is no password. A new account gets ${TRIAL_DAYS} days of full access.`}
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
        className="pt-2"
      />
    </Screen>
  );
}
