import { useLocalSearchParams } from 'expo-router';
import { LinkScreen } from '@/modules/sign-in/LinkScreen';
import { SignInScreen } from '@/modules/sign-in/SignInScreen';

export default function SignInRoute() {
  // The e-mailed link carries its token after the #, and the app's own link in the query.
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  const token = params.token ?? new URLSearchParams(params['#']).get('token');
  return token ? <LinkScreen token={token} /> : <SignInScreen />;
}
