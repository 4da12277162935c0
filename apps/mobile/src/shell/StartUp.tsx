import { type ReactNode, useEffect, useState } from 'react';
import { onReconnectOrForeground } from '@/adapters/network/network';
import { useAccount } from '@/data/account';
import { restoreSignIn } from '@/data/sign-in';
import { Loaded } from '@/theme/feedback/Loaded';

/** Holds the screens back until it is known who, if anyone, is signed in. */
export function StartUp({ children }: { children: ReactNode }) {
  const starting = useAccount((account) => account.status === 'starting');
  return starting ? <Restoring /> : children;
}

function Restoring() {
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    const restore = () => void restoreSignIn().catch(setError);
    restore();
    return onReconnectOrForeground(restore);
  }, []);

  return <Loaded query={{ data: undefined, error, refetch: restoreSignIn }}>{() => null}</Loaded>;
}
