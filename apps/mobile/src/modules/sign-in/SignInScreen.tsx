import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/data/account';
import { CodeStep, type SentMail } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const { status, ending, profile } = useAccount();
  const [email, setEmail] = useState(ending === 'expired' ? (profile?.email ?? '') : '');
  const [sentTo, setSentTo] = useState<SentMail['sentTo'] | null>(null);

  if (status === 'signedIn') return <Redirect href="/" />;
  if (sentTo) return <CodeStep email={email} sentTo={sentTo} onBack={() => setSentTo(null)} />;
  return (
    <EmailStep
      email={email}
      onSent={(mail) => {
        setEmail(mail.email);
        setSentTo(mail.sentTo);
      }}
    />
  );
}
