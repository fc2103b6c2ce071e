// A camera that kept recording out of range has one file for several takes. Its phone lists it under the first, and
// the host's edit of each other take names it.

import { isFileIntact } from '#desktop/library/entry-files.js'

/**
 * Returns a Map from recording id to `{ source, recording, catalogRecording, copy }`. `catalogRecording` is absent
 * unless a phone lists it, and `copy` is the `{ directory, file }` of an import, or null.
 */
export function indexRecordings (groups) {
  const originsById = new Map()
  for (const { entry, sources } of groups) {
    for (const source of sources) {
      const updateOrigin = (recording, fields) =>
        originsById.set(recording.id, { source, recording, copy: null, ...originsById.get(recording.id), ...fields })
      for (const recording of source.recordings) updateOrigin(recording, { recording, catalogRecording: recording })
      for (const file of source.files.filter((other) => isFileIntact(entry, other))) {
        updateOrigin(file.recording, { copy: { directory: entry.directory, file } })
      }
    }
  }
  return originsById
}

/** Returns `{ device, recording }` for each recording of another take that `edit` uses, placed in that edit. */
export function listSharedRecordings ({ deviceId: hostDeviceId, edit }, originsById) {
  const { id: takeId, number, createdAt, fps, startTC, cameras, clipPlacements = [] } = edit
  return clipPlacements.flatMap(({ id, offsetMs, skewPpm }) => {
    const { source, recording } = originsById.get(id) ?? {}
    const slot = cameras.find(({ deviceId }) => deviceId === source?.deviceId)?.slot
    if (!slot || !recording.clip || recording.clip.take.id === takeId) return []
    const take = { id: takeId, number, createdAt, hostDeviceId, slot, fps, startTC }
    return { device: source, recording: { ...recording, clip: { ...recording.clip, offsetMs, skewPpm, take } } }
  })
}
