// Every change that the Editor makes to a take. Each is saved at once, and needs no camera.

import { createPlayback } from '#core/editing/playback/playback.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { appendEdit, canRedoEdit, canUndoEdit, redoEdit, undoEdit } from './edit-history.js'
import { createEditOperation } from './edit-operations.js'
import { selectTimeline } from './editor-selectors.js'
import { attributeProxyError } from './proxy-errors.js'

const removeClip = ({ clips, cameras }, { proxyPath, deviceId }) => ({
  clips: clips.filter((clip) => clip.proxyPath !== proxyPath),
  cameras: cameras.map((camera) =>
    camera.deviceId === deviceId ? { ...camera, isClipListFinal: false, isSkipped: true } : camera)
})

export function createEditorController ({ store, services, notices, takes }) {
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)

  // A falsy result of `createChanges` leaves the take as it is.
  async function changeTake (takeId, createChanges) {
    try {
      const changes = createChanges(getTake(takeId))
      if (changes) await takes.updateTake(takeId, () => changes)
    } catch (error) {
      notices.reportError(error)
    }
  }

  return {
    /** @param {import('./edit-operations.js').EditCommand} command */
    applyEdit: (takeId, command) => changeTake(takeId, (take) => {
      const edit = createEditOperation({ take, timeline: selectTimeline(take), command })
      return edit && appendEdit(take, edit)
    }),
    undoEdit: (takeId) => changeTake(takeId, (take) => canUndoEdit(take) && undoEdit(take)),
    redoEdit: (takeId) => changeTake(takeId, (take) => canRedoEdit(take) && redoEdit(take)),

    setSoundMode: (takeId, soundMode) => changeTake(takeId, () => ({ soundMode })),
    setSoundSlot: (takeId, soundCameraSlot) => changeTake(takeId, () => ({ soundCameraSlot })),
    setMixLevel: (takeId, slot, level) =>
      changeTake(takeId, (take) => ({ mixLevels: { ...take.mixLevels, [slot]: level } })),

    /** An empty `label` removes the label. */
    labelMarker: (takeId, markerId, label) => changeTake(takeId, ({ markers }) => ({
      markers: markers.map((marker) => marker.id === markerId ? { ...marker, label: label || undefined } : marker)
    })),

    /** Removes a damaged clip. The take goes on without it, and its camera is asked for a new proxy. */
    replaceProxy: (takeId, clip) => services.mediaStore.remove(clip.proxyPath)
      .then(() => changeTake(takeId, (take) => removeClip(take, clip)), notices.reportError),

    createPlayback: (takeId) => createPlayback({
      services,
      fps: getTake(takeId).fps,
      isCameraOpen: () => store.getState().camera.status !== 'closed',
      onError: (error) => notices.reportError(attributeProxyError(error, getTake(takeId)))
    })
  }
}
