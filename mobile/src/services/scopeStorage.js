/** A JSON view of the `storage` entries whose keys start with `prefix`. */
export const scopeStorage = (storage, prefix) => {
  const listStorageKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

  return {
    /** Resolves to `[key, value]` pairs. */
    readEntries: async () =>
      Object.entries(await storage.getMany(await listStorageKeys())).map(([key, json]) => [
        key.slice(prefix.length),
        JSON.parse(json),
      ]),
    /** Writes `[key, value]` pairs in one transaction. */
    writeEntries: (entries) =>
      storage.setMany(
        Object.fromEntries(entries.map(([key, value]) => [prefix + key, JSON.stringify(value)])),
      ),
    removeEntries: (keys) => storage.removeMany(keys.map((key) => prefix + key)),
    clearEntries: async () => storage.removeMany(await listStorageKeys()),
  };
};
