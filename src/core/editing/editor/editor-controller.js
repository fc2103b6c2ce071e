// Every change that the Editor makes to a take. Each is saved at once, and needs no camera.

import { createPlayback } from '#core/editing/playback/playback.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { appendEdit, canRedoEdit, canUndoEdit, redoEdit, undoEdit } from './edit-history.js'
import { createEditOperation } from './edit-operations.js'
import { selectTimeline } from './editor-selectors.js'
import { attributeProxyError } from './proxy-errors.js'

export function createEditorController ({ store, services, notices, takes }) {
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)

  // A falsy result of `createChanges` leaves the take as it is.
  async function changeEdit (takeId, createChanges) {
    try {
      const changes = createChanges(getTake(takeId))
      if (changes) await takes.writers.edit.updateEdit(takeId, changes)
    } catch (error) {
      notices.reportError(error)
    }
  }

  return {
    /** @param {import('./edit-operations.js').EditCommand} command */
    applyEdit: (takeId, command) => changeEdit(takeId, (take) => {
      const edit = createEditOperation({ take, timeline: selectTimeline(take), command })
      return edit && appendEdit(take, edit)
    }),
    undoEdit: (takeId) => changeEdit(takeId, (take) => canUndoEdit(take) && undoEdit(take)),
    redoEdit: (takeId) => changeEdit(takeId, (take) => canRedoEdit(take) && redoEdit(take)),

    setSoundMode: (takeId, soundMode) => changeEdit(takeId, () => ({ soundMode })),
    setSoundSlot: (takeId, soundCameraSlot) => changeEdit(takeId, () => ({ soundCameraSlot })),
    setMixLevel: (takeId, slot, level) =>
      changeEdit(takeId, (take) => ({ mixLevels: { ...take.mixLevels, [slot]: level } })),

    /** An empty `label` removes the label. */
    labelMarker: (takeId, markerId, label) => takes.writers.edit.labelMarker(takeId, { markerId, label }),

    /** Removes a damaged clip. The take goes on without it, and its camera is asked for a new proxy. */
    replaceProxy: (takeId, clip) => services.mediaStore.remove(clip.proxyPath)
      .then(() => takes.writers.collection.removeClip(takeId, clip), notices.reportError),

    createPlayback: (takeId) => createPlayback({
      services,
      fps: getTake(takeId).fps,
      isCameraOpen: () => store.getState().camera.status !== 'closed',
      onError: (error) => notices.reportError(attributeProxyError(error, getTake(takeId)))
    })
  }
}
