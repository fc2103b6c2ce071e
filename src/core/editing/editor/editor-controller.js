// Every change that the Editor makes to a take. Each is saved at once, and needs no camera. A take stores its applied
// and its undone edits, so the history survives a restart.

import { createPlayback } from '#core/editing/playback/playback.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import { createEditOperation } from './edit-operations.js'
import { canRedoEdit, canUndoEdit, selectTimeline } from './editor-selectors.js'
import { attributeProxyError } from './proxy-errors.js'

/** `takeWriter` is the writer of a take's `edit` part. */
export function createEditorController ({
  store, audio, clock, logger, system, transcoder, notices, takeWriter, discardClip
}) {
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)

  // A falsy result of `createChanges` leaves the take as it is.
  async function changeEdit (takeId, createChanges) {
    const attempt = notices.startAttempt('edit')
    try {
      const changes = createChanges(getTake(takeId))
      if (changes) await takeWriter.updateEdit(takeId, changes)
    } catch (error) {
      attempt.reportError(error)
    }
  }

  return {
    /** @param {import('./edit-operations.js').EditCommand} command */
    applyEdit: (takeId, command) => changeEdit(takeId, (take) => {
      const edit = createEditOperation({ take, timeline: selectTimeline(take), command })
      return edit && { edits: [...take.edits, edit], redoEdits: [] }
    }),
    undoEdit: (takeId) => changeEdit(takeId, (take) => canUndoEdit(take) &&
      { edits: take.edits.slice(0, -1), redoEdits: [...take.redoEdits, take.edits.at(-1)] }),
    redoEdit: (takeId) => changeEdit(takeId, (take) => canRedoEdit(take) &&
      { edits: [...take.edits, take.redoEdits.at(-1)], redoEdits: take.redoEdits.slice(0, -1) }),

    setSoundMode: (takeId, soundMode) => changeEdit(takeId, () => ({ soundMode })),
    setSoundSlot: (takeId, soundCameraSlot) => changeEdit(takeId, () => ({ soundCameraSlot })),
    setMixLevel: (takeId, slot, level) =>
      changeEdit(takeId, (take) => ({ mixLevels: { ...take.mixLevels, [slot]: level } })),

    /** An empty `label` removes the label. */
    labelMarker: (takeId, markerId, label) => takeWriter.labelMarker(takeId, { markerId, label }),

    replaceProxy: discardClip,

    createPlayback: (takeId) => createPlayback({
      audio,
      clock,
      logger,
      system,
      transcoder,
      fps: getTake(takeId).fps,
      onError: (error) => notices.reportError(attributeProxyError(error, getTake(takeId)))
    })
  }
}
