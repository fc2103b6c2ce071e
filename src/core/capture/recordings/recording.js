// The rules of a Recording. Its paths hold only numbers and hexadecimal digits, never a peer's text.

import { createUuid } from '#core/foundation/common/uuid.js'
import {
  BUILT_IN_MICROPHONE_ID, getRecordingExtension, PHOTO_EXTENSIONS
} from '#core/foundation/services/camera-settings.js'
import { getIsoDate } from '#core/foundation/services/clock.js'
import { SSD_DIRECTORY } from '#core/foundation/services/media-store.js'

export const PROXY_DIRECTORY = 'proxies'
export const PHOTO_DIRECTORY = 'photos'
export const VIDEO_DIRECTORIES = { internal: 'recordings', ssd: `${SSD_DIRECTORY}/Tallycut` }

export const getProxyPath = (proxyId) => `${PROXY_DIRECTORY}/${proxyId}.mp4`

/** `sizeBytes` stays null while the proxy is being written. */
export const buildProxy = (crypto) => ({ id: createUuid(crypto), sizeBytes: null })
export const isProxyComplete = (proxy) => Number.isInteger(proxy?.sizeBytes)

// A clip's id, and so its file name, starts like its take's id. The name then tells two hosts' "take 1" apart.
const getTakeIdPrefix = (takeId) => /^[0-9a-f]{3}/.exec(takeId)?.[0] ?? ''

export const hasTakeIdPrefix = (path, takeId) => path.split('_').pop().startsWith(getTakeIdPrefix(takeId))

function buildFileFields ({ clock, crypto, directory, nameParts, extension, idPrefix = '' }) {
  const id = idPrefix + createUuid(crypto).slice(idPrefix.length)
  const createdAt = getIsoDate(clock)
  const path = `${directory}/${[createdAt.slice(0, 10), ...nameParts, id.slice(0, 8)].join('_')}.${extension}`
  return { id, createdAt, path, status: 'recording', sizeBytes: 0, width: 0, height: 0, hasCopy: false }
}

/** Returns the record of a photo that is about to be taken. */
export function buildPhoto ({ clock, crypto, format }) {
  const extension = PHOTO_EXTENSIONS[format]
  const fileFields = buildFileFields({ clock, crypto, directory: PHOTO_DIRECTORY, nameParts: ['photo'], extension })
  return { ...fileFields, type: 'photo', format }
}

/** Returns the record of a clip that is about to start. Its size is 0 by 0 until the first frame. */
export function buildRecording ({ clock, crypto, take, settings, hasLiveProxy }) {
  const { id: takeId, number, createdAt: takeCreatedAt, hostDeviceId, slot, fps, startTC } = take
  const directory = VIDEO_DIRECTORIES[settings.destination]
  const nameParts = [`take${number}`, ...hostDeviceId ? [`cam${slot}`] : []]

  const [extension, idPrefix] = [getRecordingExtension(settings), hostDeviceId ? getTakeIdPrefix(takeId) : '']
  return {
    ...buildFileFields({ clock, crypto, directory, nameParts, extension, idPrefix }),
    type: 'video',
    fps: settings.fps,
    colour: settings.colour,
    codec: settings.codec,
    hasExternalMic: settings.micId !== BUILT_IN_MICROPHONE_ID,
    durationMs: 0,
    offsetMs: 0,
    skewPpm: 0,
    take: { id: takeId, number, createdAt: takeCreatedAt, hostDeviceId, slot, fps, startTC },
    isProxyNeeded: hostDeviceId !== null,
    proxy: hasLiveProxy ? buildProxy(crypto) : null
  }
}
