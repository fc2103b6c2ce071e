// Every change that the Editor makes to a take. Each is saved at once, and needs no camera. A `compositionId` is the id
// of a take or of a project, and its frames are the output frames of the whole composition.

import { createPlayback } from '#core/editing/playback/playback.js'
import { selectComposition } from '#core/library/projects/projects-slice.js'
import { selectTakeById } from '#core/library/takes/takes-slice.js'

import {
  getNextProjectStep, listRedoTakes, listUndoTakes, pushEdit, redoLastEdit, undoLastEdit
} from './edit-history.js'
import { createEditOperation } from './edit-operations.js'
import { selectJoinedTimeline, selectTimeline } from './editor-selectors.js'
import { divideSelection } from './joined-timeline.js'
import { attributeProxyError } from './proxy-errors.js'

/** `takeWriter` is the writer of a take's `edit` part. */
export function createEditorController ({
  store, audio, clock, logger, system, transcoder, notices, takeWriter, discardClip
}) {
  const getTake = (takeId) => selectTakeById(store.getState(), takeId)
  const getComposition = (compositionId) => selectComposition(store.getState(), compositionId)

  // `listChanges` returns `[takeId, changes]` pairs. If it throws, no take changes.
  async function changeTakes (listChanges) {
    const attempt = notices.startAttempt('edit')
    try {
      const pairs = listChanges()
      await Promise.all(store.batchUpdates(() => pairs.map((pair) => takeWriter.updateEdit(...pair))))
    } catch (error) {
      attempt.reportError(error)
    }
  }

  const changeEdit = (takeId, createChanges) => changeTakes(() => [[takeId, createChanges(getTake(takeId))]])

  // `listEdits(composition)` returns `[takeId, EditOp | null]` pairs, which become one undo step.
  const addUndoStep = (compositionId, listEdits) => changeTakes(() => {
    const composition = getComposition(compositionId)
    const step = composition.project && { projectStep: getNextProjectStep(composition.takes, clock.getWallTimeMs()) }
    return listEdits(composition).filter(([, edit]) => edit)
      .map(([takeId, edit]) => [takeId, pushEdit(getTake(takeId), { ...edit, ...step })])
  })

  return {
    /** @param {import('./edit-operations.js').EditCommand} command */
    applyEdit: (compositionId, command) => addUndoStep(compositionId, ({ takes }) =>
      divideSelection(selectJoinedTimeline(takes), command).map(({ takeId, ...frames }) => {
        const take = getTake(takeId)
        const timeline = selectTimeline(take)
        return [takeId, createEditOperation({ take, timeline, command: { ...command, ...frames } })]
      })),
    /** `removal` is one of the timeline's `removals`. */
    restoreRemoval: (compositionId, { takeId, startFrame, endFrame }) =>
      addUndoStep(compositionId, () => [[takeId, { type: 'restore', startFrame, endFrame }]]),
    undoEdit: (compositionId) =>
      changeTakes(() => listUndoTakes(getComposition(compositionId)).map((take) => [take.id, undoLastEdit(take)])),
    redoEdit: (compositionId) =>
      changeTakes(() => listRedoTakes(getComposition(compositionId)).map((take) => [take.id, redoLastEdit(take)])),

    /** Puts the clip's first frame at `offsetMs` in the take. Null returns it to its measured position. */
    moveClip: (takeId, clipId, offsetMs) => changeEdit(takeId, ({ clipOffsets = {} }) => {
      if (offsetMs !== null && !Number.isFinite(offsetMs)) throw new RangeError(`offsetMs ${offsetMs} is not finite`)
      const { [clipId]: previousOffsetMs, ...otherOffsets } = clipOffsets
      return { clipOffsets: offsetMs === null ? otherOffsets : { ...otherOffsets, [clipId]: offsetMs } }
    }),

    setSoundMode: (takeId, soundMode) => changeEdit(takeId, () => ({ soundMode })),
    setSoundSlot: (takeId, soundCameraSlot) => changeEdit(takeId, () => ({ soundCameraSlot })),
    setMixLevel: (takeId, slot, level) =>
      changeEdit(takeId, (take) => ({ mixLevels: { ...take.mixLevels, [slot]: level } })),

    /** An empty `label` removes the label. */
    labelMarker: (takeId, markerId, label) => takeWriter.labelMarker(takeId, { markerId, label }),

    replaceProxy: discardClip,

    createPlayback: (compositionId) => createPlayback({
      audio,
      clock,
      logger,
      system,
      transcoder,
      fps: getComposition(compositionId).takes[0].fps,
      onError (error) {
        const clips = getComposition(compositionId).takes.flatMap((take) => take.clips)
        notices.reportError(attributeProxyError(error, { clips }))
      }
    })
  }
}
