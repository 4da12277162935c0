import { readingApi } from '@tandem/core/api/reading';
import { joinReadings } from '@tandem/core/documents';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { accountStorage } from '@/adapters/storage/storage';
import { useProfile } from '@/data/account';
import { callInBackground } from '@/data/client';
import { changePhoto, originalOf } from './draft-photos';
import { type Draft, type DraftPhoto, photoOf } from './drafts';

/** No photo goes to the reader until the pilot has agreed, once, on this device. */
function useReadingAgreement() {
  const { id } = useProfile();
  const stored = accountStorage<boolean>(id, 'agrees-to-reading', 1);
  const { data: agreed, refetch } = useQuery({
    queryKey: ['agrees-to-reading', id],
    queryFn: async () => (await stored.read()) ?? false,
  });
  return { agreed, agree: () => stored.write(true).then(() => refetch()) };
}

async function read(draftId: string, photo: DraftPhoto) {
  const reading = await callInBackground(readingApi.read, { image: await originalOf(photo) });
  await changePhoto(draftId, photo.name, { reading });
  return reading;
}

export type DraftReading = ReturnType<typeof useReading>;

/** Reads the draft's photos, one after the other. A read that failed is made again on waking. */
export function useReading(draft: Draft) {
  const { agreed, agree } = useReadingAgreement();
  const [front, back] = [photoOf(draft, 'front'), photoOf(draft, 'back')];
  const unread = [front, back].find((photo) => photo && !photo.reading);
  const { isFetching, error, refetch } = useQuery({
    queryKey: ['reading', unread?.name],
    queryFn: unread && agreed ? () => read(draft.id, unread) : skipToken,
    gcTime: 0,
  });
  const [ofFront, ofBack] = [front?.reading ?? null, back?.reading ?? null];
  return {
    reading: useMemo(() => joinReadings(ofFront, ofBack), [ofFront, ofBack]),
    needsAgreement: unread !== undefined && agreed === false,
    agree,
    isReading: isFetching,
    error,
    retry: () => refetch(),
  };
}
