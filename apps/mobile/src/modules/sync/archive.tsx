import type { Logbook } from '@tandem/core/sync';
import { withPlan } from '@/data/plan';
import { Button } from '@/theme/controls/Button';
import type { PillProps } from '@/theme/content/Pill';
import { showToast } from '@/theme/feedback/toast';
import { queueWrite } from './store';
import { unsentPill } from './unsent-pill';

/** A site or an operator. Flights go on naming it, so it is archived and never deleted. */
interface Archivable {
  id: string;
  name: string;
  archived: boolean;
}

export function archivedLast<Item extends Archivable>(items: readonly Item[]) {
  return [...items].sort((a, b) => Number(a.archived) - Number(b.archived));
}

/** For a picker. An archived one is offered only where it is already chosen. */
export function optionsInUse(items: readonly Archivable[], chosen: unknown) {
  return items
    .filter(({ id, archived }) => !archived || id === chosen)
    .map(({ id, name }) => ({ value: id, label: name }));
}

export function archivePill({ id, archived }: Archivable, { unsent }: Logbook): PillProps | null {
  return unsentPill(unsent.get(id)) ?? (archived ? { label: 'Archived' } : null);
}

interface Props {
  kind: 'editSite' | 'editContact';
  subject: Archivable;
  /** Closes the sheet that the button is on. */
  onClose: () => void;
}

/** Archiving counts as a delete, which needs no plan. Restoring is an entry. */
export function ArchiveButton({ kind, subject, onClose }: Props) {
  const setArchived = (archived: boolean) =>
    queueWrite({ kind, subjectId: subject.id, fields: { archived } });
  const restore = withPlan(() => setArchived(false));

  async function archive() {
    await setArchived(true);
    showToast(`${subject.name} archived`, { undo: restore });
    onClose();
  }

  // Closed first, or the sheet would lie over the paywall.
  function closeAndRestore() {
    onClose();
    return restore();
  }

  return subject.archived ? (
    <Button variant="secondary" label="Restore" onPress={closeAndRestore} />
  ) : (
    <Button variant="secondary" label="Archive" onPress={archive} />
  );
}
