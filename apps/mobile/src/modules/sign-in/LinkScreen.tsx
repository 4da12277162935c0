import { isApiError } from '@tandem/core/api/errors';
import { router } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';
import { openInApp } from '@/adapters/system/links';
import { useAccount } from '@/data/account';
import { signIn } from '@/data/sign-in';
import { Button } from '@/theme/controls/Button';
import { describeFailure } from '@/theme/feedback/failure';
import { Notice } from '@/theme/feedback/Notice';
import { Screen } from '@/theme/layout/Screen';
import { Text } from '@/theme/content/Text';
import { forgetMail } from './sent-mail';
import { Welcome } from './Welcome';

const inBrowser = Platform.OS === 'web';

const leaveFor = (path: '/' | '/sign-in') => async () => {
  await forgetMail();
  if (path === '/') router.dismissTo(path);
  else router.replace(path);
};

/** Where the e-mailed link leads. Mail scanners open links, so nothing is spent before a tap. */
export function LinkScreen({ token }: { token: string }) {
  const [failure, setFailure] = useState<unknown>(null);
  const signedInAs = useAccount(({ status, profile }) => status === 'signedIn' && profile?.email);

  async function continueHere() {
    await signIn({ token }).then(leaveFor('/'), setFailure);
  }

  const refused = isApiError(failure, 'signInRefused');
  const actions = refused ? (
    <Button
      label={signedInAs ? 'Go to Today' : 'Ask for a new link'}
      onPress={leaveFor(signedInAs ? '/' : '/sign-in')}
    />
  ) : (
    <>
      {inBrowser && (
        <Button
          variant="secondary"
          label="Open in the app"
          onPress={() => openInApp(`sign-in?token=${encodeURIComponent(token)}`)}
        />
      )}
      <Button label="Continue here" onPress={continueHere} />
    </>
  );

  return (
    <Screen
      title="Finish signing in"
      back={false}
      actions={actions}
      problem={
        refused && signedInAs
          ? 'That link is used or too old'
          : failure
            ? describeFailure(failure)
            : null
      }
    >
      <Welcome />
      <Text>
        {inBrowser
          ? 'This link works once. Use it in the app if you have it on this phone, or continue in the browser.'
          : 'This link works once, and signs you in on this phone.'}
      </Text>
      {signedInAs && (
        <Notice
          message={
            refused
              ? `You are still signed in as ${signedInAs}.`
              : `Continuing signs ${signedInAs} out on this device.`
          }
        />
      )}
    </Screen>
  );
}
