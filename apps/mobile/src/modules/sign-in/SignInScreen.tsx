import { Redirect } from 'expo-router';
import { useEffect, useState } from 'react';
import { useAccount } from '@/data/account';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { awaitedMail, forgetMail, type SentMail } from './sent-mail';

export function SignInScreen() {
  const { status, ending, profile } = useAccount();
  const [email, setEmail] = useState(ending === 'expired' ? (profile?.email ?? '') : '');
  const [mail, setMail] = useState<SentMail | null>();
  useEffect(() => void awaitedMail().then(setMail), []);

  if (status === 'signedIn') return <Redirect href="/" />;
  if (mail === undefined) return null;
  if (mail === null) return <EmailStep email={email} onSent={setMail} />;
  return (
    <CodeStep
      {...mail}
      onBack={() => {
        setEmail(mail.email);
        setMail(null);
        void forgetMail();
      }}
    />
  );
}
