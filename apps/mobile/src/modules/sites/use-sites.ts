import { useLogbook } from '@/modules/sync';

/** Every site that the pilot can see, archived ones too, by name. It works offline. */
export const useSites = () => useLogbook().sites;
