import type { ReactNode } from 'react';
import { openPaywall, usePlanState } from '@/data/plan';
import { Button } from '../controls/Button';
import { confirmDiscard } from '../feedback/confirm';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  form: { problem: string | null; submit: () => unknown; formState: { isDirty: boolean } };
  saveLabel: string;
  /** A second button, such as Archive. */
  otherAction?: ReactNode;
  /** For what can be saved in read-only too. */
  anyPlan?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that makes an entry. It asks before typing is thrown away. */
export function FormSheet({
  title,
  form,
  saveLabel,
  otherAction,
  anyPlan,
  onClose,
  children,
}: Props) {
  const readOnly = usePlanState() === 'readOnly' && !anyPlan;
  const { isDirty } = form.formState;

  async function close() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  // The sheet would lie over the paywall.
  function leaveForPaywall() {
    onClose();
    openPaywall();
  }

  return (
    <Sheet
      title={title}
      problem={form.problem}
      onClose={() => void close()}
      actions={
        <>
          {otherAction}
          <Button label={saveLabel} onPress={readOnly ? leaveForPaywall : form.submit} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
