// The `logger` service. Adapters log before the runtime exists, so early entries wait for the listener.

const MAX_PENDING_ENTRY_COUNT = 50

/** @param {{ output: { warn: Function, error: Function } }} options `output` is the developer's console. */
export function createLogger ({ output }) {
  const pendingEntries = []
  let listener = null

  function emitEntry (entry) {
    if (listener) return listener(entry)
    if (pendingEntries.length < MAX_PENDING_ENTRY_COUNT) pendingEntries.push(entry)
  }

  return {
    info (message, fields) { emitEntry({ level: 'info', message, fields }) },

    warn (message, error) {
      output.warn(message, error)
      emitEntry({ level: 'warning', message, error })
    },

    error (message, error) {
      output.error(message, error)
      emitEntry({ level: 'error', message, error })
    },

    async fatal (message, error) { await emitEntry({ level: 'fatal', message, error }) },

    onEntry (nextListener) {
      listener = nextListener
      for (const entry of pendingEntries.splice(0)) listener(entry)
      return () => { if (listener === nextListener) listener = null }
    }
  }
}
