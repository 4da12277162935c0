import { type ColumnMeaning, type ImportChoices, importsApi } from '@tandem/core/api/imports';
import { countOf } from '@tandem/core/fields';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedFile } from '@/adapters/files/pick';
import { newId } from '@/adapters/system/ids';
import { call, send } from '@/data/api';
import { refreshAfter } from '@/data/freshness';
import { useApi } from '@/data/queries';
import { syncNow } from '@/modules/sync';
import { describeFailure } from '@/theme/feedback/failure';
import { showToast } from '@/theme/feedback/toast';

const PROGRESS_EVERY_MS = 500;

/** What the pilot has set, in place of what the server understood. */
export type Settings = Partial<ImportChoices> & { columns?: ColumnMeaning[] };

const queryOf = ({ columns, ...choices }: Settings) => ({ ...choices, columns: columns?.join() });

export function usePreview(file: PickedFile, settings: Settings) {
  const [visit] = useState(newId);
  return useQuery({
    queryKey: ['import preview', visit, settings],
    async queryFn() {
      // Or a flight that is still pending would not be known as logged already.
      await syncNow();
      return call(importsApi.preview, { file, query: queryOf(settings) });
    },
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    retry: false,
  });
}

/**
 * Runs an import. Its end is taken from the server's list as well as from the reply, since a long
 * import can outlast the wait for one.
 */
export function useImport(file: PickedFile, onImported: () => void) {
  const [id] = useState(newId);
  const [sent, setSent] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const [added, setAdded] = useState<number>();
  const isWatching = sent !== null || failure !== null;
  const list = useApi(
    importsApi.list,
    {},
    { refetchInterval: isWatching ? PROGRESS_EVERY_MS : undefined },
  );
  const record = list.data?.items.find((each) => each.id === id);

  const finalCount = added ?? (record?.state === 'done' ? record.added : undefined);
  const finish = useEffectEvent((count: number) => {
    showToast(`${countOf(count, 'flight')} imported`);
    if (added === undefined) void refreshAfter([importsApi.run]);
    onImported();
  });
  useEffect(() => {
    if (finalCount !== undefined) finish(finalCount);
  }, [finalCount]);

  async function start(settings: Settings) {
    setFailure(null);
    setSent(0);
    try {
      // The preview has shown each row that cannot be read.
      const query = {
        ...queryOf(settings),
        id,
        fileName: file.name.slice(0, 255),
        skipProblems: 'true',
      };
      setAdded((await send(importsApi.run, { file, query, onProgress: setSent })).added);
    } catch (error) {
      setFailure(describeFailure(error));
      setSent(null);
    }
  }

  function progress() {
    if (record?.state === 'adding' && record.total > 0 && !list.error) {
      return {
        label: `Saved ${record.added} of ${countOf(record.total, 'flight')}`,
        share: record.added / record.total,
      };
    }
    if (sent === null) return null;
    return sent < 1
      ? { label: 'Sending the file', share: sent }
      : { label: 'Reading the file', share: 0 };
  }

  return { start, failure, progress: progress() };
}
