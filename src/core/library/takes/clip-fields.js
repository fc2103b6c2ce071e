// What a host's take knows about one camera's recordings, for a file that has lost its record.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'

import { findCamera, listCameraClips } from './take.js'
import { selectAllTakes } from './takes-slice.js'

export const MAX_DESCRIBED_CLIP_COUNT = 64

export function describeCameraTake (take, deviceId) {
  const { id: takeId, number, createdAt, fps, startTC } = take
  return {
    take: { id: takeId, number, createdAt, slot: findCamera(take, deviceId).slot, fps, startTC },
    clips: listCameraClips(take, deviceId)
      .filter(({ sourceTakeId, isUnidentified }) => !sourceTakeId && !isUnidentified)
      .slice(-MAX_DESCRIBED_CLIP_COUNT)
      .map(({ id, fullFilePath, offsetMs, skewPpm, hasExternalMic, rawTimes, proxyPath }) => ({
        id, fullFilePath, offsetMs, skewPpm, hasExternalMic, isProxyNeeded: !proxyPath, ...rawTimes && { rawTimes }
      }))
  }
}

/** `take` and `clip` come from `describeCameraTake`. Without a clip, nothing says where the file lies in its take. */
export function buildRecordingFields ({ hostDeviceId, take, clip }) {
  const { fullFilePath, ...clipFields } = clip ?? { isProxyNeeded: true, isAligned: false }
  return { ...clipFields, createdAt: take.createdAt, take: { ...take, hostDeviceId } }
}

/** Returns the Recording fields of this device's own file at `path`, or null if none of its takes lists it. */
export function selectClipFields (state, path) {
  const hostDeviceId = selectLocalDeviceId(state)
  for (const ownTake of selectAllTakes(state).filter((take) => findCamera(take, hostDeviceId))) {
    const { take, clips } = describeCameraTake(ownTake, hostDeviceId)
    const clip = clips.find(({ fullFilePath }) => fullFilePath === path)
    if (clip) return buildRecordingFields({ hostDeviceId, take, clip })
  }
  return null
}
