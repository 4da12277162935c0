import { bulkApi } from '@tandem/core/api/flights-bulk';
import { countOf } from '@tandem/core/fields';
import { useState } from 'react';
import { send } from '@/data/api';
import { showToast } from '@/theme/feedback/toast';
import type { DoneChange } from './ChangeSheet';

/** The change of many flights that can be undone, for longer than its toast shows. */
export function useLastChange() {
  const [last, setLast] = useState<{ message: string; undo: () => Promise<void> } | null>(null);

  function note({ id, changed }: DoneChange) {
    async function undo() {
      const { restored, kept } = await send(bulkApi.undo, { params: { id } });
      setLast(null);
      const others = kept > 0 ? `. ${kept} since edited or billed stayed` : '';
      showToast(`${countOf(restored, 'flight')} put back${others}`);
    }
    const message = `${countOf(changed, 'flight')} changed`;
    setLast({ message: `Your last change reached ${countOf(changed, 'flight')}.`, undo });
    showToast(message, { undo });
  }

  return { last, note };
}
