// Moves a take's clips when clock evidence gives a better placement, also after their proxies have been collected.

import { improvePlacement } from '#core/device/clock-evidence/place-clip.js'
import { subscribeToPlacementInputs } from '#core/device/clock-evidence/placement-subscription.js'
import { createDisposer } from '#core/foundation/common/disposer.js'

import { selectAllTakes } from './takes-slice.js'

export function createTakePlacementController ({ store, takeWriter }) {
  const disposer = createDisposer()

  function placeClips (take, evidence) {
    const placements = take.clips.map((clip) => improvePlacement({ evidence, take, clip }))
    if (placements.some(Boolean)) takeWriter.placeClips(take.id, placements)
  }

  return {
    initialize () { disposer.add(subscribeToPlacementInputs(store, selectAllTakes, placeClips)) },
    dispose: disposer.dispose
  }
}
