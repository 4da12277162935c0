import { useLogbook } from '@/modules/sync';

/** Every operator that the pilot flies or flew for, by name. It works offline. */
export const useContacts = () => useLogbook().contacts;
