// What the Editor derives from a take. The timeline and the render plan are rebuilt only when their inputs change.

import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit'

import { buildRenderPlan } from '#core/editing/render-plan/render-plan.js'

import { buildTimeline } from './timeline.js'

const MAX_UNDO_STEP_COUNT = 50

export const canUndoEdit = ({ edits, redoEdits }) => edits.length > 0 && redoEdits.length < MAX_UNDO_STEP_COUNT
export const canRedoEdit = ({ redoEdits }) => redoEdits.length > 0

// One cached result: the default cache would keep the timeline and plan of every take that was ever opened.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize })
const selectFields = (...names) => names.map((name) => (take) => take[name])
const hasSameItems = (left, right) => left.length === right.length && left.every((item, index) => item === right[index])

// The result keeps its identity while another proxy is still arriving.
export const selectPlayableClips = createSelector(
  selectFields('clips'),
  (clips) => clips.filter(({ proxyPath }) => proxyPath),
  { memoizeOptions: { resultEqualityCheck: hasSameItems } }
)

export const selectTimeline = createSelector(
  [selectPlayableClips, ...selectFields('switches', 'edits', 'fps', 'frameCount', 'initialSlot')],
  (clips, switches, edits, fps, frameCount, initialSlot) =>
    buildTimeline({ clips, switches, edits, fps, frameCount, initialSlot })
)

export const selectRenderPlan = createSelector(
  [selectTimeline, selectPlayableClips, ...selectFields('mixLevels', 'soundMode', 'soundCameraSlot', 'orientation')],
  (timeline, clips, mixLevels, soundMode, soundCameraSlot, orientation) =>
    buildRenderPlan({ timeline, orientation, audioSettings: { clips, mixLevels, soundMode, soundCameraSlot } })
)
