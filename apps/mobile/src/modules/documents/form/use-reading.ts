import { isApiError } from '@tandem/core/api/errors';
import { readingApi } from '@tandem/core/api/reading';
import { joinReadings } from '@tandem/core/documents';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { callInBackground } from '@/data/client';
import { type Draft, type DraftScan, newScanOf } from '../drafts/draft';
import { originalOf } from '../drafts/pictures';
import { useReadingAgreement } from '../drafts/reading-agreement';
import { changeScan } from '../drafts/scans';

async function read(draftId: string, scan: DraftScan) {
  const reading = await callInBackground(readingApi.read, { image: await originalOf(scan) });
  await changeScan(draftId, scan.name, { reading });
  return reading;
}

export type DraftReading = ReturnType<typeof useReading>;

/** Reads the draft's scans, one after the other. A read that failed is made again on waking. */
export function useReading(draft: Draft) {
  const { agreed, agree } = useReadingAgreement();
  const [front, back] = [newScanOf(draft, 'front'), newScanOf(draft, 'back')];
  const unread = [front, back].find((scan) => scan && !scan.reading);
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['reading', unread?.name],
    queryFn: unread && agreed ? () => read(draft.id, unread) : skipToken,
    gcTime: 0,
  });
  const [ofFront, ofBack] = [front?.reading ?? null, back?.reading ?? null];
  const isUnusable = isApiError(error, 'pdfLocked', 'pdfTooLong', 'notAnImage', 'tooLarge');
  return {
    reading: useMemo(() => joinReadings(ofFront, ofBack), [ofFront, ofBack]),
    needsAgreement: unread !== undefined && agreed === false,
    agree,
    isReading: isFetching,
    error,
    /** The side whose file the server would not keep either. */
    unusableSide: isUnusable ? (unread === front ? ('front' as const) : ('back' as const)) : null,
    retry: () => refetch(),
  };
}
