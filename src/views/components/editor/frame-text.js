import { convertFrameToUs } from '#core/timecode/frame-rate.js'
import { formatDuration } from '#views/texts/format.js'

export const formatFrameDuration = (frameCount, fps) => formatDuration(convertFrameToUs(frameCount, fps) / 1000)
