// Describes a recording from its file alone, in the terms of the camera's settings.

import { createDataView } from '#core/foundation/common/bytes.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

import { findBoxes } from './boxes.js'
import { describeVideo, scanFragments } from './fragment-scan.js'
import { VISUAL_SAMPLE_ENTRY_BYTES } from './video-index.js'

// ITU-T H.273.
const HLG_TRANSFER_CODE = 18
const PRORES_CODECS_BY_TYPE = {
  apco: 'ProRes422Proxy',
  apcs: 'ProRes422LT',
  apcn: 'ProRes422',
  apch: 'ProRes422HQ',
  ap4h: 'ProRes4444',
  ap4x: 'ProRes4444XQ'
}

function readColour ({ body }) {
  const extensions = body.subarray(VISUAL_SAMPLE_ENTRY_BYTES)
  if (findBoxes(extensions, 'logs').length > 0) return 'Log'
  const [colr] = findBoxes(extensions, 'colr')
  return colr?.length >= 8 && createDataView(colr).getUint16(6) === HLG_TRANSFER_CODE ? 'HLG' : 'SDR'
}

/** Resolves to null if the file has no whole fragment. `fps` is the camera rate nearest to the file's average. */
export async function probeVideoFormat ({ mediaStore, path }) {
  const scan = await scanFragments({ mediaStore, path, sizeBytes: await mediaStore.getSizeBytes(path) ?? 0 })
  if (scan.video.durationTicks === 0) return null
  const { durationUs, width, height } = describeVideo(scan)
  const measureError = (fps) => Math.abs(fps - scan.video.frameCount * 1e6 / durationUs)
  return {
    durationMs: durationUs / 1000,
    width,
    height,
    fps: CAMERA_FPS_VALUES.reduce((left, right) => measureError(right) < measureError(left) ? right : left),
    codec: PRORES_CODECS_BY_TYPE[scan.track.sampleEntry.type] ?? 'HEVC',
    colour: readColour(scan.track.sampleEntry)
  }
}
