// Describes a recording from its file alone, in the terms of the camera's settings.

import { createDataView } from '#core/foundation/common/bytes.js'
import { findNearestValue } from '#core/foundation/common/numbers.js'
import { CODEC_FOURCCS, CODECS } from '#core/foundation/services/camera-settings.js'
import { CAMERA_FPS_VALUES } from '#core/foundation/timecode/frame-rate.js'

import { findBoxes } from './boxes.js'
import { describeVideo, scanMp4File } from './fragment-scan.js'
import { VISUAL_SAMPLE_ENTRY_BYTES } from './video-index.js'

// ITU-T H.273.
const HLG_TRANSFER_CODE = 18

function readColour ({ body }) {
  const extensions = body.subarray(VISUAL_SAMPLE_ENTRY_BYTES)
  if (findBoxes(extensions, 'logs').length > 0) return 'Log'
  const [colr] = findBoxes(extensions, 'colr')
  return colr?.length >= 8 && createDataView(colr).getUint16(6) === HLG_TRANSFER_CODE ? 'HLG' : 'SDR'
}

/** Resolves to null if the file has no whole fragment. `fps` is the camera rate nearest to the file's average. */
export async function probeVideoFormat ({ mediaStore, path }) {
  const scan = await scanMp4File({ mediaStore, path })
  if (scan.video.durationTicks === 0) return null
  const { durationUs, width, height } = describeVideo(scan)
  return {
    durationMs: durationUs / 1000,
    width,
    height,
    fps: findNearestValue(CAMERA_FPS_VALUES, scan.video.frameCount * 1e6 / durationUs),
    codec: CODECS.find((codec) => CODEC_FOURCCS[codec] === scan.track.sampleEntry.type) ?? 'HEVC',
    colour: readColour(scan.track.sampleEntry)
  }
}
