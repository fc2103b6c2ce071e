// Undo and redo. A take stores its applied and its undone edits, so the history survives a restart.
// Each operation returns the fields of the take that change.

const MAX_UNDO_STEP_COUNT = 50

export const canUndoEdit = ({ edits, redoEdits }) => edits.length > 0 && redoEdits.length < MAX_UNDO_STEP_COUNT
export const canRedoEdit = ({ redoEdits }) => redoEdits.length > 0

export const appendEdit = ({ edits }, edit) => ({ edits: [...edits, edit], redoEdits: [] })
export const undoEdit = ({ edits, redoEdits }) => ({
  edits: edits.slice(0, -1),
  redoEdits: [...redoEdits, edits.at(-1)]
})
export const redoEdit = ({ edits, redoEdits }) => ({
  edits: [...edits, redoEdits.at(-1)],
  redoEdits: redoEdits.slice(0, -1)
})
