/** Takes a stored value from one version of its format to the next. */
export type Upgrade = (older: never) => unknown;

export interface TextStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  /** Rejects when the device is full. */
  setItem(key: string, text: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type Stored<Value> = ReturnType<typeof storedAt<Value>>;

/**
 * One value at `key`, or several whose names follow it. A format starts at version 1, and only
 * adding an upgrade raises it, so no value is left behind.
 */
export function storedAt<Value>(storage: TextStorage, key: string, upgrades: Upgrade[] = []) {
  const version = upgrades.length + 1;
  const remove = (name = '') => storage.removeItem(key + name);
  const write = (value: Value, name = '') =>
    storage.setItem(key + name, JSON.stringify({ version, value }));

  /** Undefined when nothing is stored, or when a later release stored it. */
  async function read(name = '') {
    const text = await storage.getItem(key + name);
    if (text === null) return undefined;
    const entry = JSON.parse(text) as { version: number; value: unknown };
    if (entry.version > version) return undefined;
    const due = upgrades.slice(entry.version - 1);
    return due.reduce((value, upgrade) => upgrade(value as never), entry.value) as Value;
  }

  async function names() {
    const keys = await storage.getAllKeys();
    return keys.filter((each) => each.startsWith(key)).map((each) => each.slice(key.length));
  }

  /** A damaged value is left alone, and stops nothing. */
  async function readAll(): Promise<Value[]> {
    const reads = (await names()).map((name) => read(name).catch(() => undefined));
    return (await Promise.all(reads)).filter((value) => value !== undefined);
  }

  const removeAll = async () => void (await Promise.all((await names()).map(remove)));

  return { read, write, remove, names, readAll, removeAll };
}
