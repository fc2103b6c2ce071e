// Writes a Sequence as xmeml: a video track for each camera with the cut above them, and every microphone's tracks.

import { getFrameRate } from '#core/foundation/timecode/frame-rate.js'
import { formatTimecode } from '#core/foundation/timecode/timecode.js'

import { getFileName } from './file-url.js'
import { convertFrameCount } from './frame-math.js'
import { MAX_GAIN } from './sequence.js'
import { serializeXml } from './xml-document.js'

const SEQUENCE_SAMPLE_RATE_HZ = 48_000
const PIXEL_FORMAT = { anamorphic: 'FALSE', pixelaspectratio: 'square', fielddominance: 'none' }

const formatItemId = (itemIndex) => `clipitem-${itemIndex + 1}`
const formatBoolean = (value) => value ? 'TRUE' : 'FALSE'
const buildRate = (fps) => ({ timebase: Math.round(fps), ntsc: formatBoolean(!Number.isInteger(fps)) })
const buildSampleFormat = (samplerate) => ({ samplecharacteristics: { depth: 16, samplerate } })

const buildFilter = ({ name, effectid, type, mediatype }, parameter) =>
  ({ effect: { name, effectid, effectcategory: type, effecttype: type, mediatype, parameter } })

const buildLevelFilter = (gain) => buildFilter(
  { name: 'Audio Levels', effectid: 'audiolevels', type: 'audiolevels', mediatype: 'audio' },
  { parameterid: 'level', name: 'Level', valuemin: 0, valuemax: MAX_GAIN, value: gain.toFixed(5) }
)

const buildScaleFilter = (scale) => buildFilter(
  { name: 'Basic Motion', effectid: 'basic', type: 'motion', mediatype: 'video' },
  { parameterid: 'scale', name: 'Scale', valuemin: 0, valuemax: 1000, value: (100 * scale).toFixed(3) }
)

/**
 * @param {import('./sequence.js').Sequence} sequence
 * @param {object} dialect See xmeml-dialects.js.
 */
export function formatXmeml (sequence, { version, formatUrl, needsScaleFilter, childNames }) {
  const { fps, files, cameras, masterGain } = sequence
  const definedFiles = new Set()
  let itemCount = 0
  let audioTrackCount = 0

  const selectChildren = (kind, content) => Object.fromEntries(childNames[kind].map((name) => [name, content[name]]))

  const buildVideoFormat = (kind, { fps, width, height }) => ({
    samplecharacteristics: selectChildren(kind, { rate: buildRate(fps), width, height, ...PIXEL_FORMAT })
  })

  const buildTimecode = (kind, { frame, fps, isDropFrame }) =>
    selectChildren(kind, {
      rate: buildRate(fps),
      string: formatTimecode({ frame, fps, isDropFrame }),
      frame,
      displayformat: isDropFrame ? 'DF' : 'NDF'
    })

  // Resolve drops the clips of a file that is defined twice, so each later use is a reference.
  function buildFile (file) {
    const reference = { '@id': `file-${files.indexOf(file) + 1}` }
    if (definedFiles.has(file)) return reference
    definedFiles.add(file)
    const { path, media } = file
    const audio = media.audio && selectChildren('fileAudio', {
      ...buildSampleFormat(media.audio.sampleRateHz), channelcount: media.audio.channelCount
    })
    return selectChildren('file', {
      ...reference,
      name: getFileName(path),
      pathurl: formatUrl(path),
      rate: buildRate(media.fps),
      duration: media.frameCount,
      timecode: buildTimecode('fileTimecode', { ...media, frame: media.startFrame }),
      media: { video: buildVideoFormat('fileVideo', media), audio: audio ?? undefined }
    })
  }

  const buildClipItem = ({ file, startFrame, frameCount, sourceStartFrame, gain }, content) =>
    selectChildren('clipitem', {
      '@id': formatItemId(itemCount++),
      masterclipid: `masterclip-${files.indexOf(file) + 1}`,
      name: getFileName(file.path),
      enabled: formatBoolean(gain !== 0),
      duration: convertFrameCount(file.media.frameCount, file.media.fps, fps),
      rate: buildRate(fps),
      start: startFrame,
      end: startFrame + frameCount,
      in: sourceStartFrame,
      out: sourceStartFrame + frameCount,
      file: buildFile(file),
      ...content
    })

  function buildVideoTrack (items, isEnabled) {
    const clipitem = items.map((item) => {
      const scale = Math.min(sequence.width / item.file.media.width, sequence.height / item.file.media.height)
      return buildClipItem(item, { filter: needsScaleFilter && scale !== 1 ? buildScaleFilter(scale) : undefined })
    })
    return { clipitem, enabled: formatBoolean(isEnabled), locked: 'FALSE' }
  }

  /** xmeml has one track for each channel. Premiere joins a linked pair into one stereo track. */
  function buildAudioTracks (items, channelCount) {
    const isStereo = channelCount === 2
    const [firstItemIndex, firstTrackIndex] = [itemCount, audioTrackCount]
    audioTrackCount += channelCount

    const buildStereoLinks = (itemIndex) => [0, 1].map((channelIndex) => ({
      linkclipref: formatItemId(firstItemIndex + channelIndex * items.length + itemIndex),
      mediatype: 'audio',
      trackindex: firstTrackIndex + channelIndex + 1,
      clipindex: itemIndex + 1,
      groupindex: 1
    }))

    return Array.from({ length: channelCount }, (_, channelIndex) => selectChildren('track', {
      '@currentExplodedTrackIndex': isStereo ? channelIndex : 0,
      '@totalExplodedTrackCount': isStereo ? 2 : 1,
      '@premiereTrackType': 'Stereo',
      clipitem: items.map((item, itemIndex) => buildClipItem(item, {
        '@premiereChannelType': isStereo ? 'stereo' : 'mono',
        sourcetrack: { mediatype: 'audio', trackindex: channelIndex + 1 },
        filter: [0, 1].includes(masterGain * item.gain) ? undefined : buildLevelFilter(masterGain * item.gain),
        link: isStereo ? buildStereoLinks(itemIndex) : undefined
      })),
      enabled: 'TRUE',
      locked: 'FALSE',
      outputchannelindex: isStereo ? channelIndex + 1 : undefined
    }))
  }

  function buildMicrophoneTracks ({ audioItems }) {
    const getChannelCount = ({ file }) => file.media.audio.channelCount
    return [...new Set(audioItems.map(getChannelCount))].flatMap((channelCount) =>
      buildAudioTracks(audioItems.filter((item) => getChannelCount(item) === channelCount), channelCount))
  }

  // The camera tracks are hidden, because they would show in the margins of a fitted angle.
  const cameraTracks = cameras.map(({ videoItems }) => buildVideoTrack(videoItems, false))
  const cutTrack = buildVideoTrack(sequence.cutItems, true)
  const video = { format: buildVideoFormat('sequenceVideo', sequence), track: [...cameraTracks, cutTrack] }
  const audioTracks = cameras.flatMap(buildMicrophoneTracks)
  const audio = { numOutputChannels: 2, format: buildSampleFormat(SEQUENCE_SAMPLE_RATE_HZ), track: audioTracks }

  return serializeXml('xmeml', {
    '@version': version,
    sequence: selectChildren('sequence', {
      '@id': 'sequence-1',
      '@explodedTracks': true,
      name: sequence.name,
      duration: sequence.frameCount,
      rate: buildRate(fps),
      timecode: buildTimecode('timecode', { ...getFrameRate(fps), fps, frame: sequence.startTC }),
      media: { video: selectChildren('video', video), audio: selectChildren('audio', audio) },
      marker: sequence.markers.map(({ frame, name }) => ({ comment: '', name, in: frame, out: -1 }))
    })
  })
}
