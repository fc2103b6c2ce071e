// What the Editor derives from takes. A timeline and a render plan are rebuilt only when their inputs change.

import { createSelectorCreator, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit'

import { buildRenderPlan } from '#core/editing/render-plan/render-plan.js'
import { hasSameItems } from '#core/foundation/common/selectors.js'
import { listPlayableClips } from '#core/library/takes/placed-clips.js'
import { isLoudnessNormalized } from '#core/library/takes/take.js'

import { joinClipRuns, listClipRuns } from './clip-runs.js'
import { joinTimelines } from './joined-timeline.js'
import { createSegmentBuilder } from './segments.js'
import { buildTimeline } from './timeline.js'

// One cached result: the default cache would keep the timeline and plan of every take that was ever opened.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize })
const selectFields = (...names) => names.map((name) => (take) => take[name])

function createTakeSelectors (takeId) {
  // The result keeps its identity while another proxy is still arriving.
  const selectClips = createSelector(
    selectFields('clips', 'clipOffsets'),
    (clips, clipOffsets) => listPlayableClips({ clips, clipOffsets }),
    { memoizeOptions: { resultEqualityCheck: hasSameItems } }
  )
  const selectSegmentBuilder = createSelector(
    selectFields('frameCount', 'initialSlot', 'switches'),
    (frameCount, initialSlot, switches) => createSegmentBuilder({ frameCount, initialSlot, switches })
  )
  const selectTimeline = createSelector(
    [selectClips, selectSegmentBuilder, ...selectFields('edits', 'fps', 'frameCount')],
    (clips, buildSegments, edits, fps, frameCount) =>
      buildTimeline({ id: takeId, clips, fps, frameCount }, buildSegments(edits))
  )
  const selectRuns = createSelector(
    [selectTimeline, selectClips, ...selectFields('mixLevels', 'soundMode', 'soundCameraSlot'), isLoudnessNormalized],
    (timeline, clips, mixLevels, soundMode, soundCameraSlot, isLoudnessNormalized) =>
      listClipRuns(timeline, { takeId, clips, mixLevels, soundMode, soundCameraSlot, isLoudnessNormalized })
  )
  return { selectClips, selectTimeline, selectRuns }
}

// Holds the takes of the latest composition only.
let selectorsByTakeId = new Map()

function selectForEachTake (takes, selectorName) {
  if (takes.some(({ id }) => !selectorsByTakeId.has(id))) {
    selectorsByTakeId = new Map(takes.map(({ id }) => [id, selectorsByTakeId.get(id) ?? createTakeSelectors(id)]))
  }
  return takes.map((take) => selectorsByTakeId.get(take.id)[selectorName](take))
}

const memoizeByItems = (compute) => lruMemoize(compute, hasSameItems)
const joinTimelinesOnce = memoizeByItems(joinTimelines)
const joinClipRunsOnce = memoizeByItems(joinClipRuns)
const buildRenderPlanOnce = lruMemoize((runs, orientation) => buildRenderPlan({ runs, orientation }))

export const selectJoinedTimeline = (takes) => joinTimelinesOnce(selectForEachTake(takes, 'selectTimeline'))
export const selectClipRuns = (takes) => joinClipRunsOnce(selectForEachTake(takes, 'selectRuns'))
export const selectJoinedPlan = (takes) => buildRenderPlanOnce(selectClipRuns(takes), takes[0].orientation)

export const selectPlayableClips = (take) => selectForEachTake([take], 'selectClips')[0]
export const selectTimeline = (take) => selectForEachTake([take], 'selectTimeline')[0]
export const selectRenderPlan = (take) => selectJoinedPlan([take])

/**
 * For lists, which must neither keep a timeline for each take nor evict the Editor's.
 * Returns the edited `frameCount`, and the `firstSpan` if there is one.
 */
export const selectEditSummary = weakMapMemoize((take) => {
  const { frameCount, spans } = buildTimeline({ ...take, clips: listPlayableClips(take) })
  return { frameCount, firstSpan: spans[0] }
})
