// On a host: gives a recording a clip in its source take and in every later take that it overlaps. Those clips differ
// in slot and placement, and share one proxy.

import { selectClockEvidence } from '#core/device/clock-evidence/clock-evidence-slice.js'
import { placeClip } from '#core/device/clock-evidence/place-clip.js'
import { selectDeviceById, selectLocalDeviceId } from '#core/device/devices/devices-slice.js'
import { isSameJson } from '#core/foundation/common/json.js'
import { SLOTS } from '#core/foundation/common/slots.js'
import { findCamera, findClip, listCameraClips } from '#core/library/takes/take.js'
import { selectClipEntries, selectTakeById } from '#core/library/takes/takes-slice.js'

import { isClipInTake, listOtherPlacements } from './clip-overlap.js'
import { isReceived } from './incoming-clips.js'
import { mergeOffer } from './merge-offer.js'

const MAX_CAMERA_CLIP_COUNT = 500

const omitTakeFields = ({ slot, sourceTakeId, offsetMs, skewPpm, isAligned, errorMs, ...fields }) => fields

export function createClipAssigner ({ store, takeWriter }) {
  /** A stored placement is kept while the clip's times are the same, because take-placement.js improves it. */
  function resolvePlacement ({ take, clip, computePlacement }) {
    const storedClip = findClip(take, clip)
    const hasSameTimes = storedClip?.durationMs === clip.durationMs && isSameJson(storedClip.rawTimes, clip.rawTimes)
    if (!hasSameTimes || !(clip.rawTimes || isReceived(storedClip))) return computePlacement()
    const { offsetMs, skewPpm, isAligned, errorMs } = storedClip
    return { offsetMs, skewPpm, ...isAligned !== undefined && { isAligned }, ...errorMs !== undefined && { errorMs } }
  }

  /** The journal assigns slots until Cut. After that, a phone that it does not list can have a free one. */
  function chooseCamera (take, { deviceId, slot: preferredSlot }) {
    const camera = findCamera(take, deviceId)
    if (camera || !take.isStopped) return camera
    const slot = [preferredSlot, ...SLOTS].find((candidate) => take.cameras.every((other) => other.slot !== candidate))
    return slot && { slot, deviceId, name: selectDeviceById(store.getState(), deviceId)?.name ?? '' }
  }

  /** Returns false if `take` has no room for the clip. */
  function putClip ({ take, clip, takeFields }) {
    const [camera, storedClip] = [chooseCamera(take, clip), findClip(take, clip)]
    if (!camera || (!storedClip && listCameraClips(take, clip.deviceId).length >= MAX_CAMERA_CLIP_COUNT)) {
      if (take.isStopped && !take.hasRefusedClip) takeWriter.markRefusedClip(take.id)
      return false
    }
    const nextClip = { ...storedClip, ...omitTakeFields(clip), slot: camera.slot, ...takeFields }
    if (!isSameJson(nextClip, storedClip)) takeWriter.putClip(take.id, { camera, clip: nextClip })
    return true
  }

  /** `clip` is placed in `sourceTake`. `isEstimated` means that more clock evidence could change the result. */
  function shareClip ({ sourceTake, clip }) {
    const sourceTakeId = clip.sourceTakeId ?? sourceTake.id
    const placements = listOtherPlacements(store.getState(), { sourceTake, clip })
    const placementsByTake = new Map(placements.map(({ take, placement }) => [take, placement]))
    const otherEntries = selectClipEntries(store.getState(), clip).filter(({ take }) => take.id !== sourceTake.id)
    let isRefused = false
    for (const take of new Set([...placementsByTake.keys(), ...otherEntries.map((entry) => entry.take)])) {
      const placement = resolvePlacement({ take, clip, computePlacement: () => placementsByTake.get(take) })
      if (placement && isClipInTake(take, { ...clip, ...placement })) {
        if (!putClip({ take, clip, takeFields: { sourceTakeId, ...placement } })) isRefused = true
      } else if (findClip(take, clip)) {
        takeWriter.removeClip(take.id, { clip })
      }
    }
    return { isRefused, isEstimated: placements.some(({ placement }) => !placement.isAligned) }
  }

  /** Idempotent. `isRefused` means that a take needs the clip and has no room for it. */
  function assignOffer (deviceId, offer) {
    const state = store.getState()
    const knownClips = selectClipEntries(state, { deviceId, id: offer.id }).map((entry) => entry.clip)
    const knownClip = knownClips.find(({ proxyPath }) => proxyPath) ?? knownClips[0]
    const isLocal = deviceId === selectLocalDeviceId(state)
    const clip = mergeOffer({ knownClip: knownClip && omitTakeFields(knownClip), offer, deviceId, isLocal })
    const take = selectTakeById(state, offer.take.id)
    if (!take) return shareClip({ sourceTake: offer.take, clip })

    const computePlacement = () => placeClip({ evidence: selectClockEvidence(state), take, clip, isOwnTake: true })
    const placement = resolvePlacement({ take, clip, computePlacement })
    const isStored = putClip({ take, clip, takeFields: placement })
    return isStored ? shareClip({ sourceTake: take, clip: { ...clip, ...placement } }) : { isRefused: true }
  }

  /** Removes a clip whose proxy can no longer arrive, and records `lossReason` in each take that needed it. */
  function dropClip ({ clip, sourceTakeId, lossReason }) {
    const entries = selectClipEntries(store.getState(), clip)
    if (entries.some((entry) => isReceived(entry.clip))) return
    for (const { take } of entries) takeWriter.removeClip(take.id, { clip, lossReason })
    const camera = findCamera(selectTakeById(store.getState(), sourceTakeId), clip.deviceId)
    if (camera && !camera.lossReason) takeWriter.removeClip(sourceTakeId, { clip, lossReason })
  }

  return { shareClip, assignOffer, dropClip }
}
