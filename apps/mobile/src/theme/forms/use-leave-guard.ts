import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useAccount } from '@/data/account';
import { confirmDiscard } from '../feedback/confirm';

/** Asks before a screen with unsaved typing is left. Leaving from `onSubmit` asks nothing. */
export function useLeaveGuard(form: {
  formState: { isDirty: boolean };
  hasUnsavedWork: () => boolean;
}) {
  const navigation = useNavigation();
  const signedIn = useAccount((account) => account.status === 'signedIn');
  const { isDirty } = form.formState;

  usePreventRemove(signedIn && isDirty, ({ data }) => {
    if (!form.hasUnsavedWork()) return navigation.dispatch(data.action);
    void confirmDiscard().then((agreed) => agreed && navigation.dispatch(data.action));
  });
}
