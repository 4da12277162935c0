import { useQuery } from '@tanstack/react-query';
import { accountStorage } from '@/adapters/storage/storage';
import { currentProfile, useProfile } from '@/data/account';

const stored = () => accountStorage<boolean>(currentProfile().id, 'agrees-to-reading');

/** No scan goes to the reader until the pilot has agreed, once, on this device. */
export const agreesToReading = async () => (await stored().read()) ?? false;

export function useReadingAgreement() {
  const { data: agreed, refetch } = useQuery({
    queryKey: ['agrees-to-reading', useProfile().id],
    queryFn: agreesToReading,
  });
  const agree = () =>
    stored()
      .write(true)
      .then(() => refetch());
  return { agreed, agree };
}
