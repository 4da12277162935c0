/** Takes a stored value from one version of its format to the next. */
export type Upgrade = (older: never) => unknown;

/** One value on the device. */
export interface Stored<Value> {
  /** Undefined when nothing is stored, or when a later release stored it. */
  read(): Promise<Value | undefined>;
  /** Rejects when the device is full. */
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A format starts at version 1, and only adding an upgrade raises it, so no value is left behind. */
export function storedValue<Value>(
  storage: TextStorage,
  key: string,
  upgrades: readonly Upgrade[] = [],
): Stored<Value> {
  const version = upgrades.length + 1;
  return {
    async read() {
      const text = await storage.getItem(key);
      if (text === null) return undefined;
      const entry = JSON.parse(text) as { version: number; value: unknown };
      if (entry.version > version) return undefined;
      return upgrades
        .slice(entry.version - 1)
        .reduce((value, upgrade) => upgrade(value as never), entry.value) as Value;
    },
    write: (value) => storage.setItem(key, JSON.stringify({ version, value })),
    remove: () => storage.removeItem(key),
  };
}
