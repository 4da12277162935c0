// A phone runs one copy of the app, so there is nobody to take turns with or to hear from.

export function inOneTabAtATime(_name: string, work: () => Promise<void>) {
  return work();
}

export const onStoredByAnotherTab: (listener: () => void) => () => void = () => () => {};
