import type { ReactNode } from 'react';
import { Button } from '@/theme/controls/Button';
import { useLeaveGuard } from '@/theme/forms/use-leave-guard';
import { Screen } from '@/theme/layout/Screen';

interface Props {
  title: string;
  form: Parameters<typeof useLeaveGuard>[0] & { problem: string | null; submit: () => unknown };
  children: ReactNode;
}

export function ProfileFormScreen({ title, form, children }: Props) {
  useLeaveGuard(form);
  return (
    <Screen
      title={title}
      back="/settings"
      problem={form.problem}
      actions={<Button label="Save" onPress={form.submit} />}
    >
      {children}
    </Screen>
  );
}
