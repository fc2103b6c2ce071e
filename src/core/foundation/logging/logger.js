// The `logger` service, which is the only way into the diagnostics log. Its listener receives redacted text and never
// the arguments. Adapters log before the runtime exists, so early entries wait for the listener.

import { formatEntryText } from './entry-text.js'

const MAX_PENDING_ENTRY_COUNT = 50
const MAX_SECRET_COUNT = 32

/** @param {{ output: { warn: Function, error: Function } }} options `output` is the developer's console. */
export function createLogger ({ output }) {
  const pendingEntries = []
  let secrets = []
  let listener = null

  function emitEntry (level, parts) {
    // The caller may be saving a recording, so a value that cannot be formatted must not interrupt it.
    try {
      const entry = { level, text: formatEntryText(parts, secrets) }
      if (listener) listener(entry)
      else if (pendingEntries.length < MAX_PENDING_ENTRY_COUNT) pendingEntries.push(entry)
    } catch (error) {
      output.error(`an entry of level ${level} was not logged`, error)
    }
  }

  return {
    info (message, fields) { emitEntry('info', { message, fields }) },

    warn (message, error) {
      output.warn(message, error)
      emitEntry('warning', { message, error })
    },

    error (message, error) {
      output.error(message, error)
      emitEntry('error', { message, error, includesStack: true })
    },

    addSecrets (...values) {
      secrets = [...new Set([...values, ...secrets])].filter(Boolean).slice(0, MAX_SECRET_COUNT)
    },

    onEntry (nextListener) {
      listener = nextListener
      for (const entry of pendingEntries.splice(0)) listener(entry)
      return () => { if (listener === nextListener) listener = null }
    }
  }
}
