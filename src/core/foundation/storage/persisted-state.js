// Keeps a feature's preferences in one record, so that they survive a restart.

/**
 * The store changes at once and the record follows, so a control never waits for storage. A failed write is reported,
 * and the next one saves the whole value again.
 *
 * @param {object} options
 * @param {string} options.key
 * @param {import('./record-store.js').RecordFormat} options.format
 * @param {(state: object) => object} options.selectValue
 * @param {(changes: object) => object} options.createUpdateAction An action creator whose reducer merges `changes`.
 * @param {object} [options.fallbackValue] Replaces each stored value that is invalid or cannot be read. Give it where a
 *   default is not the safest value; otherwise the defaults in the store are used.
 */
export function createPersistedState ({
  store, recordStore, notices, key, format, selectValue, createUpdateAction, fallbackValue
}) {
  function saveState (changes) {
    store.dispatch(createUpdateAction(changes))
    return recordStore.saveRecord(key, format, selectValue(store.getState()))
  }

  return {
    async loadState () {
      const value = await recordStore.loadRecord(key, format, fallbackValue ?? selectValue(store.getState()))
      if (value) store.dispatch(createUpdateAction(value))
    },

    updateState: (changes) => saveState(changes).catch(notices.reportError),

    /** As `updateState`, but rejects instead of reporting a failed write. */
    saveState
  }
}
