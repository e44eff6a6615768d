/** `records` are stored as JSON. Set `shouldFailReads` or `shouldFailWrites` to make calls throw. */
export function createMemoryStorage(records: Record<string, unknown> = {}) {
  const entries = new Map(
    Object.entries(records).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const storage = {
    entries,
    shouldFailReads: false,
    shouldFailWrites: false,
    writeCount: 0,
    get(key: string) {
      if (storage.shouldFailReads) {
        throw new Error(`Scripted read failure for key "${key}".`);
      }
      return entries.get(key);
    },
    set(key: string, value: string) {
      if (storage.shouldFailWrites) {
        throw new Error(`Scripted write failure for key "${key}".`);
      }
      storage.writeCount++;
      entries.set(key, value);
    },
    delete(key: string) {
      entries.delete(key);
    },
    getJson: (key: string) => JSON.parse(entries.get(key) ?? 'null'),
  };
  return storage;
}
