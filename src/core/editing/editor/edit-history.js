// Undo and redo. Each take stores its applied and its undone edits. Edits that are made in a project also carry a
// rising `projectStep`, which orders them across its takes; a range that spans takes gives each an edit with the same
// one.

const MAX_UNDO_STEP_COUNT = 50

const getUndoEdit = ({ edits, redoEdits }) => redoEdits.length < MAX_UNDO_STEP_COUNT ? edits.at(-1) : undefined
const getRedoEdit = ({ redoEdits }) => redoEdits.at(-1)

function listStepTakes ({ project, takes }, getEdit, pickStep) {
  if (!project) return takes.filter(getEdit)
  const step = pickStep(...takes.flatMap((take) => getEdit(take)?.projectStep ?? []))
  return takes.filter((take) => getEdit(take)?.projectStep === step)
}

// Both return the takes of `composition` that the next step changes.
export const listUndoTakes = (composition) => listStepTakes(composition, getUndoEdit, Math.max)
export const listRedoTakes = (composition) => listStepTakes(composition, getRedoEdit, Math.min)

/**
 * Returns a step above every take's last one. It is at least `wallTimeMs`, so two projects that share a take use
 * different steps.
 */
export const getNextProjectStep = (takes, wallTimeMs) =>
  Math.max(Math.floor(wallTimeMs), ...takes.map(({ edits }) => (edits.at(-1)?.projectStep ?? 0) + 1))

// Each returns the fields of `take` that change.
export const pushEdit = ({ edits }, edit) => ({ edits: edits.concat(edit), redoEdits: [] })
export const undoLastEdit = ({ edits, redoEdits }) =>
  ({ edits: edits.slice(0, -1), redoEdits: redoEdits.concat(edits.at(-1)) })
export const redoLastEdit = ({ edits, redoEdits }) =>
  ({ edits: edits.concat(redoEdits.at(-1)), redoEdits: redoEdits.slice(0, -1) })
