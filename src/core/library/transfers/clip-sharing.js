// On a host: repeats the assignment of stored clips when its inputs change. A clip can so join another take long after
// its proxy was collected, without its camera.

import { weakMapMemoize } from '@reduxjs/toolkit'

import { createDisposer } from '#core/foundation/common/disposer.js'
import { subscribeToEntities } from '#core/foundation/common/entity-changes.js'
import { createSelector } from '#core/foundation/common/selectors.js'
import { subscribeToSelector } from '#core/foundation/common/store-subscription.js'
import { findClip } from '#core/library/takes/take.js'
import { selectClipEntries, selectTakeEntities, selectTakesOldestFirst } from '#core/library/takes/takes-slice.js'

import { canOutlastTake } from './clip-overlap.js'

const TIMING_FIELDS = ['isStopped', 'durationMs', 'hostClock']

const listOutlastingClips = weakMapMemoize((take) =>
  take.clips.filter((clip) => take.isStopped && !clip.isUnidentified && canOutlastTake(take, clip)))

const selectTakesWithOutlastingClips =
  createSelector([selectTakesOldestFirst], (takes) => takes.filter((take) => listOutlastingClips(take).length > 0))

/** This happens if the host lost `nextTake` in a restart, and resumed `take`. */
const isRollingAtStart = (take, nextTake) => take.sessionId === nextTake.sessionId &&
  take.hostClock?.sessionUs + take.durationMs * 1000 > nextTake.hostClock?.sessionUs

export function createClipSharing ({ store, assigner }) {
  const disposer = createDisposer()

  function reassignClip (clip) {
    const entries = selectClipEntries(store.getState(), clip)
    const entry = entries.find((other) => !other.clip.sourceTakeId) ?? entries[0]
    if (entry) assigner.shareClip({ sourceTake: entry.take, clip: entry.clip })
  }

  const reassignOutlastingClips = (take) => listOutlastingClips(take).forEach(reassignClip)

  function handleTake (take, previousTake) {
    if (!take) return
    const hasMoved = (clip) => (findClip(previousTake, clip) ?? clip).offsetMs !== clip.offsetMs
    take.clips.filter(hasMoved).forEach(reassignClip)
    if (!take.isStopped || TIMING_FIELDS.every((field) => take[field] === previousTake?.[field])) return
    // A clip that reaches this take from further back also outlasts the takes in between.
    const earlierTakes = selectTakesWithOutlastingClips(store.getState()).filter(({ number }) => number < take.number)
    earlierTakes.slice(-1).forEach(reassignOutlastingClips)
    const precedingTake = selectTakesOldestFirst(store.getState()).findLast(({ number }) => number < take.number)
    if (precedingTake && isRollingAtStart(precedingTake, take)) {
      precedingTake.clips.filter(({ isAligned }) => isAligned).forEach(reassignClip)
    }
  }

  disposer.add(
    subscribeToEntities(store, selectTakeEntities, handleTake),
    // A new series links two boots. More samples in a series only move clips, which `handleTake` sees.
    subscribeToSelector(store, (state) => state.clockEvidence.ids, () =>
      selectTakesWithOutlastingClips(store.getState()).forEach(reassignOutlastingClips))
  )
  return { dispose: disposer.dispose }
}
