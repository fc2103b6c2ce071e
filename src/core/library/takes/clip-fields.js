// What a host's takes know about one of its own recordings, for a file that has lost its record.

import { selectLocalDeviceId } from '#core/device/devices/devices-slice.js'

import { selectAllTakes } from './takes-slice.js'

/** Returns the Recording fields of the file at `path`, or null if no take lists it. */
export function selectClipFields (state, path) {
  const hostDeviceId = selectLocalDeviceId(state)
  for (const { id: takeId, number, createdAt, fps, startTC, clips } of selectAllTakes(state)) {
    const clip = clips.find(({ deviceId, fullFilePath }) => deviceId === hostDeviceId && fullFilePath === path)
    if (!clip) continue
    const { id, slot, offsetMs, skewPpm, hasExternalMic, proxyPath } = clip
    const take = { id: takeId, number, createdAt, hostDeviceId, slot, fps, startTC }
    return { id, createdAt, offsetMs, skewPpm, hasExternalMic, take, isProxyNeeded: proxyPath === null }
  }
  return null
}
