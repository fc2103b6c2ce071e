// The `keyValueStore` service in memory.

export function createFakeKeyValueStore () {
  const items = new Map()
  let writeError = null

  return {
    getItem: async (key) => items.get(key) ?? null,
    getItems: async (keys) => keys.map((key) => items.get(key) ?? null),
    getAllKeys: async () => [...items.keys()],
    async setItem (key, value) {
      if (writeError) throw writeError
      items.set(key, value)
    },
    async removeItem (key) { items.delete(key) },

    // Test controls.
    items,
    setWriteError (error) { writeError = error }
  }
}
