import { isCreation, type Writes } from '@tandem/core/sync';
import { confirm } from '@/theme/feedback/confirm';
import { currentSync, queueWrite } from './store';

/** Resolves to whether the pilot agreed. */
export async function askAndDiscard(writes: Writes) {
  const creation = writes.find(isCreation);
  const message = creation
    ? 'It exists only on this device, and will be gone for good.'
    : 'Only this change goes. What was saved before it stays.';
  if (!(await confirm({ title: 'Discard this?', message, action: 'Discard', destructive: true })))
    return false;
  // An earlier try may have reached the server unanswered.
  if (creation?.kind === 'addDocument')
    await queueWrite({ kind: 'deleteDocument', subjectId: creation.subjectId });
  else await currentSync().discard(({ id }) => writes.some((write) => write.id === id));
  return true;
}
