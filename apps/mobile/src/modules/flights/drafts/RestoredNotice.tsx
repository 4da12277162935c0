import { Notice } from '@/theme/feedback/Notice';

export function RestoredNotice({ onStartAfresh }: { onStartAfresh: () => void }) {
  return (
    <Notice
      message="You did not save this last time. It is as you left it."
      action={{ label: 'Start afresh', onPress: onStartAfresh }}
    />
  );
}
