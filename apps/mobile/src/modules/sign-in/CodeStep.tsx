import { invalidField, isApiError } from '@tandem/core/api/errors';
import { codeProof, SIGN_IN_CODE_DIGITS, SIGN_IN_MINUTES } from '@tandem/core/api/sign-in';
import { signIn } from '@/data/sign-in';
import { Button } from '@/theme/controls/Button';
import { TextField } from '@/theme/fields/TextField';
import { useSchemaForm } from '@/theme/forms/use-schema-form';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';
import { showToast } from '@/theme/feedback/toast';
import { forgetMail, sendMail, type SentMail } from './sent-mail';

export function CodeStep({ email, sentTo, onBack }: SentMail & { onBack: () => void }) {
  const form = useSchemaForm({
    schema: codeProof,
    defaultValues: { email, code: '' },
    onSubmit: (proof) =>
      signIn(proof).then(forgetMail, (error: unknown) => {
        throw isApiError(error, 'signInRefused') ? invalidField('code', error.message) : error;
      }),
  });

  async function sendAgain() {
    await sendMail(email);
    form.reset();
    showToast('A new link and code are on their way');
  }

  return (
    <Screen
      title={sentTo === 'mailbox' ? 'Check your e-mail' : 'Enter the code'}
      back={onBack}
      problem={form.problem}
      actions={<Button label="Sign in" busy={form.formState.isSubmitting} onPress={form.submit} />}
    >
      {sentTo === 'mailbox' ? (
        <Text>
          We sent a link and a code to <Text variant="strong">{email}</Text>. Open the link, or type
          the code here.
        </Text>
      ) : (
        <Notice
          tone="accent"
          title="This server sends no e-mail"
          message={`The link and code for ${email} are printed in the terminal where it runs.`}
        />
      )}
      <TextField
        control={form.control}
        name="code"
        kind="whole"
        label="Code"
        hint={`${SIGN_IN_CODE_DIGITS} digits. It works once, for ${SIGN_IN_MINUTES} minutes.`}
        autoFocus
        autoComplete="one-time-code"
        onSubmitEditing={form.submit}
      />
      <Button variant="quiet" label="Send a new code" onPress={sendAgain} />
    </Screen>
  );
}
