/** The kind of phone whose browser could add this page to its home screen. An app is there already. */
export const homeScreenToJoin: 'ios' | 'android' | null = null;

/** A phone never clears an app's storage by itself. */
export const askToKeepStorage = () => undefined;
