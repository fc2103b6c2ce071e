// Writes a Sequence as FCPXML 1.10: one multicam clip with an angle for each camera, and a project that cuts it.

import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

import { formatFileUrl, getFileName } from './file-url.js'
import { convertFrameCount } from './frame-math.js'
import { serializeXml } from './xml-document.js'

const SEQUENCE_FORMAT_ID = 'r1'
const MULTICAM_ID = 'r2'
// The highest `srcFrameRate` that the DTD lists.
const MAX_CONFORM_FPS = 60

const getFormatId = (clipIndex) => `r${3 + 2 * clipIndex}`
const getAssetId = (clipIndex) => `r${4 + 2 * clipIndex}`
const getAngleId = (slot) => `camera-${slot}`
const getTimecodeFormat = ({ isDropFrame }) => isDropFrame ? 'DF' : 'NDF'

function formatTime (frameCount, fps) {
  const { numerator, denominator } = getFrameRate(fps)
  return frameCount === 0 ? '0s' : `${frameCount * denominator}/${numerator}s`
}

const buildFormat = (id, { fps, width, height }) =>
  ({ '@id': id, '@frameDuration': formatTime(1, fps), '@width': width, '@height': height })

const buildAsset = ({ path, media: { fps, startFrame, frameCount, audio } }, clipIndex) => ({
  '@id': getAssetId(clipIndex),
  '@name': getFileName(path),
  '@start': formatTime(startFrame, fps),
  '@duration': formatTime(frameCount, fps),
  '@hasVideo': 1,
  '@format': getFormatId(clipIndex),
  '@videoSources': 1,
  ...(audio && {
    '@hasAudio': 1,
    '@audioSources': 1,
    '@audioChannels': audio.channelCount,
    '@audioRate': audio.sampleRateHz
  }),
  'media-rep': { '@kind': 'original-media', '@src': formatFileUrl(path) }
})

// Without this, Final Cut changes the speed of a clip whose rate is near the project's.
const buildConformRate = (fps) =>
  ({ '@scaleEnabled': 0, '@srcFrameRate': fps > MAX_CONFORM_FPS ? undefined : Number(fps.toFixed(2)) })

function buildAssetClip ({ fps, clips }, { clip, startFrame, frameCount, sourceStartFrame }) {
  const { media } = clip
  return {
    '@ref': getAssetId(clips.indexOf(clip)),
    '@offset': formatTime(startFrame, fps),
    '@name': getFileName(clip.path),
    '@start': formatTime(media.startFrame + convertFrameCount(sourceStartFrame, fps, media.fps), media.fps),
    '@duration': formatTime(frameCount, fps),
    '@format': getFormatId(clips.indexOf(clip)),
    '@tcFormat': getTimecodeFormat(media),
    '@audioRole': 'dialogue',
    'conform-rate': media.fps === fps ? undefined : buildConformRate(media.fps)
  }
}

const buildAngle = (sequence, { slot, name, angleItems }) => ({
  '@name': `${slot} ${name}`,
  '@angleID': getAngleId(slot),
  '#children': angleItems.map((item, index) => {
    const previous = angleItems[index - 1]
    const gapStartFrame = previous ? previous.startFrame + previous.frameCount : 0
    const gap = {
      '@name': 'Gap',
      '@offset': formatTime(gapStartFrame, sequence.fps),
      '@duration': formatTime(item.startFrame - gapStartFrame, sequence.fps)
    }
    return { gap: item.startFrame > gapStartFrame ? gap : undefined, 'asset-clip': buildAssetClip(sequence, item) }
  })
})

function buildSource (cut, { slot }) {
  const gain = cut.gainsBySlot[slot] ?? 0
  const [mutedMode, audibleMode] = slot === cut.slot ? ['video', 'all'] : ['none', 'audio']
  const volume = {
    '@role': 'dialogue.dialogue-1',
    'adjust-volume': { '@amount': `${(20 * Math.log10(gain)).toFixed(2)}dB` }
  }
  return {
    '@angleID': getAngleId(slot),
    '@srcEnable': gain > 0 ? audibleMode : mutedMode,
    'audio-role-source': gain > 0 && gain < 1 ? volume : undefined
  }
}

const buildMulticamClip = ({ name, fps, startTC, cameras, markers }, cut) => ({
  '@ref': MULTICAM_ID,
  '@offset': formatTime(startTC + cut.startFrame, fps),
  '@name': name,
  '@start': formatTime(cut.takeStartFrame, fps),
  '@duration': formatTime(cut.frameCount, fps),
  'mc-source': cameras.map((camera) => buildSource(cut, camera)),
  marker: markers
    .filter(({ frame }) => frame >= cut.startFrame && frame < cut.startFrame + cut.frameCount)
    .map((marker) => ({
      '@start': formatTime(cut.takeStartFrame + marker.frame - cut.startFrame, fps),
      '@duration': formatTime(1, fps),
      '@value': marker.name
    }))
})

/** @param {import('./sequence.js').Sequence} sequence */
export function formatFcpxml (sequence) {
  const { name, fps, clips } = sequence
  const timing = { '@format': SEQUENCE_FORMAT_ID, '@tcFormat': getTimecodeFormat(getFrameRate(fps)) }
  const multicam = {
    ...timing,
    '@tcStart': '0s',
    'mc-angle': sequence.cameras.map((camera) => buildAngle(sequence, camera))
  }
  const projectSequence = {
    ...timing,
    '@tcStart': formatTime(sequence.startTC, fps),
    '@duration': formatTime(sequence.frameCount, fps),
    '@audioLayout': 'stereo',
    '@audioRate': '48k',
    spine: { 'mc-clip': sequence.cuts.map((cut) => buildMulticamClip(sequence, cut)) }
  }

  return serializeXml('fcpxml', {
    '@version': '1.10',
    resources: {
      format: [
        buildFormat(SEQUENCE_FORMAT_ID, sequence),
        ...clips.map(({ media }, clipIndex) => buildFormat(getFormatId(clipIndex), media))
      ],
      media: { '@id': MULTICAM_ID, '@name': name, multicam },
      asset: clips.map(buildAsset)
    },
    library: { event: { '@name': name, project: { '@name': name, sequence: projectSequence } } }
  })
}
