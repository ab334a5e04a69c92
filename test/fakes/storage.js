/** An in-memory AsyncStorage. */
export const createFakeStorage = () => {
  const values = new Map();
  const getValue = (key) => values.get(key) ?? null;
  return {
    getAllKeys: async () => Array.from(values.keys()),
    getItem: async (key) => getValue(key),
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, getValue(key)])),
    setItem: async (key, value) => {
      values.set(key, value);
    },
    setMany: async (entries) =>
      Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
};
