// A take's timeline and render plan on its proxies. Each is rebuilt only when a field that it depends on changes.

import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit'

import { buildRenderPlan } from '#core/editing/render-plan/render-plan.js'

import { buildTimeline } from './timeline.js'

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
