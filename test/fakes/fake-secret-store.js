// The `secretStore` service in memory.

export function createFakeSecretStore () {
  const secrets = new Map()
  let readError = null

  return {
    async getSecret (name) {
      if (readError) throw readError
      return secrets.get(name) ?? null
    },
    async setSecret (name, value) { secrets.set(name, value) },

    // Test controls.
    secrets,
    setReadError (error) { readError = error }
  }
}
