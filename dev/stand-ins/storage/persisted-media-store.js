// The in-memory `mediaStore`, mirrored chunk by chunk to the phone's database under the key [path, chunkIndex].

import { createMemoryMediaStore } from './memory-media-store.js'
import { throwWriteError } from './phone-database.js'

async function loadFiles (database) {
  const { store } = database.transaction('mediaChunks')
  const [keys, chunks] = await Promise.all([store.getAllKeys(), store.getAll()])
  const files = new Map()
  keys.forEach(([path, chunkIndex], index) => {
    if (!files.has(path)) files.set(path, [])
    // A chunk that the browser refused to store ends the file there.
    if (chunkIndex === files.get(path).length) files.get(path).push(chunks[index])
  })
  return files
}

function saveFileChange (database, path, chunks, firstChangedIndex) {
  const { store, done } = database.transaction('mediaChunks', 'readwrite', { durability: 'relaxed' })
  const changedChunks = chunks?.slice(firstChangedIndex) ?? []
  return Promise.all([
    store.delete(IDBKeyRange.bound([path, firstChangedIndex], [path, Infinity])),
    ...changedChunks.map((chunk, index) => store.put(chunk, [path, firstChangedIndex + index])),
    done
  ]).catch(throwWriteError)
}

export async function createPersistedMediaStore ({ database, controls }) {
  const mediaStore = createMemoryMediaStore({
    files: await loadFiles(database),
    onFileChange: (...change) => saveFileChange(database, ...change)
  })
  controls.subscribeToValue('freeBytes', mediaStore.setFreeBytes)
  controls.subscribeToValue('isDriveMounted', mediaStore.setDriveMounted)
  controls.subscribeToValue('isWriteFailing', mediaStore.setWriteFailing)
  return mediaStore
}
