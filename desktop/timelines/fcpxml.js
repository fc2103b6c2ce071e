// Writes a Sequence as FCPXML 1.10: a multicam clip for each take, with its cameras as angles, and a project that
// cuts them.

import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'

import { formatFileUrl, getFileName } from './file-url.js'
import { alignToFileFrames } from './track-items.js'
import { serializeXml } from './xml-document.js'

const SEQUENCE_FORMAT_ID = 'r1'
// The highest `srcFrameRate` that the DTD lists.
const MAX_CONFORM_FPS = 60

const getFormatId = (fileIndex) => `r${2 + 2 * fileIndex}`
const getAssetId = (fileIndex) => `r${3 + 2 * fileIndex}`
const getMulticamId = ({ files, takes }, take) => `r${2 + 2 * files.length + takes.indexOf(take)}`
const getTimecodeFormat = ({ isDropFrame }) => isDropFrame ? 'DF' : 'NDF'

function formatTime (frameCount, fps) {
  const { numerator, denominator } = getFrameRate(fps)
  return frameCount === 0 ? '0s' : `${frameCount * denominator}/${numerator}s`
}

const buildFormat = (id, { fps, width, height }) =>
  ({ '@id': id, '@frameDuration': formatTime(1, fps), '@width': width, '@height': height })

const buildAsset = ({ path, media: { fps, startFrame, frameCount, audio } }, fileIndex) => ({
  '@id': getAssetId(fileIndex),
  '@name': getFileName(path),
  '@start': formatTime(startFrame, fps),
  '@duration': formatTime(frameCount, fps),
  '@hasVideo': 1,
  '@format': getFormatId(fileIndex),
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

function buildAssetClip ({ fps, files }, angle, { file, startFrame, frameCount, fileStartFrame }) {
  const { media } = file
  return {
    '@ref': getAssetId(files.indexOf(file)),
    '@offset': formatTime(startFrame, fps),
    '@name': getFileName(file.path),
    '@start': formatTime(media.startFrame + fileStartFrame, media.fps),
    '@duration': formatTime(frameCount, fps),
    '@format': getFormatId(files.indexOf(file)),
    '@tcFormat': getTimecodeFormat(media),
    '@srcEnable': angle.hasVideo ? undefined : 'audio',
    '@audioRole': 'dialogue',
    'conform-rate': media.fps === fps ? undefined : buildConformRate(media.fps)
  }
}

/** An angle keeps a file's audio and video together, so audio with a delay to correct gets an angle of its own. */
function listAngles ({ takes }, take) {
  const angles = take.cameras.flatMap(({ slot, name, angleItems, audioAngleItems }) => {
    const id = `take-${takes.indexOf(take) + 1}-camera-${slot}`
    const angle = { id, name: `${slot} ${name}`, slot, items: angleItems, hasVideo: true, hasAudio: !audioAngleItems }
    const audioAngle = {
      id: `${id}-audio`, name: `${angle.name} (sound)`, slot, items: audioAngleItems, hasVideo: false, hasAudio: true
    }
    return audioAngleItems ? [angle, audioAngle] : angle
  })
  return angles.sort((left, right) => right.hasVideo - left.hasVideo)
}

const buildAngle = (sequence, angle) => ({
  '@name': angle.name,
  '@angleID': angle.id,
  '#children': alignToFileFrames(angle.items, sequence.fps).map((item, index, items) => {
    const previous = items[index - 1]
    const gapStartFrame = previous ? previous.startFrame + previous.frameCount : 0
    const gap = {
      '@name': 'Gap',
      '@offset': formatTime(gapStartFrame, sequence.fps),
      '@duration': formatTime(item.startFrame - gapStartFrame, sequence.fps)
    }
    const assetClip = buildAssetClip(sequence, angle, item)
    return { gap: item.startFrame > gapStartFrame ? gap : undefined, 'asset-clip': assetClip }
  })
})

function buildSource ({ masterGain }, cut, { id, slot, hasVideo, hasAudio }) {
  const gain = hasAudio ? masterGain * (cut.gainsBySlot[slot] ?? 0) : 0
  const [mutedMode, audibleMode] = hasVideo && slot === cut.slot ? ['video', 'all'] : ['none', 'audio']
  const volume = {
    '@role': 'dialogue.dialogue-1',
    'adjust-volume': { '@amount': `${(20 * Math.log10(gain)).toFixed(3)}dB` }
  }
  return {
    '@angleID': id,
    '@srcEnable': gain > 0 ? audibleMode : mutedMode,
    'audio-role-source': gain === 0 || gain === 1 ? undefined : volume
  }
}

function buildMulticamClips (sequence, take) {
  const { fps, startTC, markers } = sequence
  const angles = listAngles(sequence, take)
  return take.cuts.map((cut) => {
    const startFrame = take.startFrame + cut.startFrame
    const cutMarkers = markers.filter(({ frame }) => frame >= startFrame && frame < startFrame + cut.frameCount)
    return {
      '@ref': getMulticamId(sequence, take),
      '@offset': formatTime(startTC + startFrame, fps),
      '@name': take.name,
      '@start': formatTime(cut.takeStartFrame, fps),
      '@duration': formatTime(cut.frameCount, fps),
      'mc-source': angles.map((angle) => buildSource(sequence, cut, angle)),
      marker: cutMarkers.map((marker) => ({
        '@start': formatTime(cut.takeStartFrame + marker.frame - startFrame, fps),
        '@duration': formatTime(1, fps),
        '@value': marker.name
      }))
    }
  })
}

/** @param {import('./sequence.js').Sequence} sequence */
export function formatFcpxml (sequence) {
  const { name, fps, files, takes } = sequence
  const timing = { '@format': SEQUENCE_FORMAT_ID, '@tcFormat': getTimecodeFormat(getFrameRate(fps)) }
  const buildMedia = (take) => ({
    '@id': getMulticamId(sequence, take),
    '@name': take.name,
    multicam: {
      ...timing, '@tcStart': '0s', 'mc-angle': listAngles(sequence, take).map((angle) => buildAngle(sequence, angle))
    }
  })
  const projectSequence = {
    ...timing,
    '@tcStart': formatTime(sequence.startTC, fps),
    '@duration': formatTime(sequence.frameCount, fps),
    '@audioLayout': 'stereo',
    '@audioRate': '48k',
    spine: { 'mc-clip': takes.flatMap((take) => buildMulticamClips(sequence, take)) }
  }

  return serializeXml('fcpxml', {
    '@version': '1.10',
    resources: {
      format: [
        buildFormat(SEQUENCE_FORMAT_ID, sequence),
        ...files.map(({ media }, fileIndex) => buildFormat(getFormatId(fileIndex), media))
      ],
      media: takes.map(buildMedia),
      asset: files.map(buildAsset)
    },
    library: { event: { '@name': name, project: { '@name': name, sequence: projectSequence } } }
  })
}
