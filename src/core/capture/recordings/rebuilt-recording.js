// The Recording of a file that has lost both its record and that record's backup, from the file's name.

import { DATE_SCHEMA, findSchemaViolation } from '#core/foundation/common/schema.js'
import { createUuid } from '#core/foundation/common/uuid.js'
import { PHOTO_EXTENSIONS } from '#core/foundation/services/camera-settings.js'
import { getIsoDate } from '#core/foundation/services/clock.js'

const VIDEO_EXTENSIONS = ['mp4', 'mov']
// A `width` of 0 means that the file has not been probed yet, which replaces the format too.
const UNKNOWN_VIDEO_FIELDS = {
  type: 'video',
  fps: 30,
  colour: 'SDR',
  codec: 'HEVC',
  hasExternalMic: false,
  durationMs: 0,
  offsetMs: 0,
  skewPpm: 0,
  isProxyNeeded: false,
  proxy: null
}

/** Returns null unless the file is a video or a photo. `clipFields` are what a take on this device knows about it. */
export function rebuildRecording ({ clock, crypto, file: { path, sizeBytes }, clipFields }) {
  const [, date, number = 0, slot] = /\/([\d-]{10})_(?:take(\d{1,15})_(?:cam([1-4])_)?)?[^/]*$/.exec(path) ?? []
  const noon = `${date}T12:00:00.000Z`
  const createdAt = findSchemaViolation(DATE_SCHEMA, noon) ? getIsoDate(clock) : noon
  const id = createUuid(crypto)
  const fileFields = { id, createdAt, path, sizeBytes, width: 0, height: 0, hasCopy: false, isRebuilt: true }
  const extension = path.split('.').pop().toLowerCase()
  const format = Object.keys(PHOTO_EXTENSIONS).find((name) => PHOTO_EXTENSIONS[name] === extension)
  if (format) return { ...fileFields, type: 'photo', status: 'complete', format }
  if (!VIDEO_EXTENSIONS.includes(extension)) return null

  const take =
    { id, number: Number(number), createdAt, hostDeviceId: null, slot: slot ? Number(slot) : null, fps: 30, startTC: 0 }
  return { ...fileFields, ...UNKNOWN_VIDEO_FIELDS, status: 'unrecovered', take, ...clipFields }
}

/** Returns the changes that the result of `probeVideoFormat` makes. An unknown take gets the rate of its file. */
export const applyVideoFormat = ({ take }, format) =>
  ({ ...format, take: take.hostDeviceId ? take : { ...take, fps: format.fps } })
