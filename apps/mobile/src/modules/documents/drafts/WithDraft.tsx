import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Spinner } from '@/theme/feedback/Loaded';
import type { Draft } from './draft';
import { useDrafts } from './store';

/** Finds a screen's draft, and still shows it while the screen leaves after a save. */
export function WithDraft({ id, children }: { id: string; children: (draft: Draft) => ReactNode }) {
  const { drafts } = useDrafts();
  const found = drafts?.find((draft) => draft.id === id);
  const [last, setLast] = useState(found);
  if (found && found !== last) setLast(found);

  const draft = found ?? last;
  if (draft) return children(draft);
  return drafts ? <Redirect href="/documents" /> : <Spinner />;
}
