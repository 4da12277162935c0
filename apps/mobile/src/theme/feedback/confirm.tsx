import { Alert, Platform } from 'react-native';
import { create } from 'zustand';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../content/Text';

interface Question {
  title: string;
  /** The consequence. */
  message: string;
  /** The verb on the button that goes ahead. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

type Asked = Question & { cancel: string; answer: (agreed: boolean) => void };

const useAsked = create<{ asked: Asked | null }>(() => ({ asked: null }));

/** Asks before something that cannot be undone. */
export function confirm({ cancel = 'Cancel', ...question }: Question) {
  return new Promise<boolean>((answer) => {
    const asked = { ...question, cancel, answer };
    if (Platform.OS === 'web') useAsked.setState({ asked });
    else askOnPhone(asked);
  });
}

export function confirmDiscard() {
  return confirm({
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
}

// The system's dialog can open over a sheet; on iOS a second modal of ours could not.
function askOnPhone({ title, message, action, cancel, destructive, answer }: Asked) {
  Alert.alert(
    title,
    message,
    [
      { text: cancel, style: 'cancel', onPress: () => answer(false) },
      { text: action, style: destructive ? 'destructive' : 'default', onPress: () => answer(true) },
    ],
    { cancelable: true, onDismiss: () => answer(false) },
  );
}

export function ConfirmHost() {
  const { asked } = useAsked();
  if (!asked) return null;

  const answer = (agreed: boolean) => () => {
    useAsked.setState({ asked: null });
    asked.answer(agreed);
  };
  return (
    <Sheet
      title={asked.title}
      onClose={answer(false)}
      actions={
        <>
          <Button variant="secondary" label={asked.cancel} onPress={answer(false)} />
          <Button
            variant={asked.destructive ? 'danger' : 'primary'}
            label={asked.action}
            onPress={answer(true)}
          />
        </>
      }
    >
      <Text>{asked.message}</Text>
    </Sheet>
  );
}
