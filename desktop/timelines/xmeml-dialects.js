// How Premiere Pro's and DaVinci Resolve's xmeml differ. `childNames` lists an element's children in the order of that
// program's own exports, and a child that is not listed is left out.

import { formatFileUrl, formatPremiereUrl } from './file-url.js'

const PREMIERE_VIDEO_NAMES = ['rate', 'width', 'height', 'anamorphic', 'pixelaspectratio', 'fielddominance']

export const PREMIERE_DIALECT = {
  version: 4,
  formatUrl: formatPremiereUrl,
  // Premiere shows a clip at its own pixel size, where Resolve fits it to the frame.
  needsScaleFilter: true,
  childNames: {
    sequence: ['@id', '@explodedTracks', 'duration', 'rate', 'name', 'media', 'timecode', 'marker'],
    video: ['format', 'track'],
    audio: ['numOutputChannels', 'format', 'track'],
    track: [
      '@currentExplodedTrackIndex', '@totalExplodedTrackCount', '@premiereTrackType', 'clipitem', 'enabled', 'locked',
      'outputchannelindex'
    ],
    clipitem: [
      '@id', '@premiereChannelType', 'masterclipid', 'name', 'enabled', 'duration', 'rate', 'start', 'end', 'in', 'out',
      'file', 'sourcetrack', 'filter', 'link'
    ],
    file: ['@id', 'name', 'pathurl', 'rate', 'duration', 'timecode', 'media'],
    fileAudio: ['samplecharacteristics', 'channelcount'],
    fileTimecode: ['rate', 'string', 'frame', 'displayformat'],
    fileVideo: PREMIERE_VIDEO_NAMES,
    timecode: ['rate', 'string', 'frame', 'displayformat'],
    sequenceVideo: PREMIERE_VIDEO_NAMES
  }
}

export const RESOLVE_DIALECT = {
  version: 5,
  formatUrl: formatFileUrl,
  needsScaleFilter: false,
  childNames: {
    sequence: ['name', 'duration', 'rate', 'timecode', 'media'],
    video: ['track', 'format'],
    audio: ['track'],
    track: ['clipitem', 'enabled', 'locked'],
    clipitem: [
      '@id', 'name', 'duration', 'rate', 'start', 'end', 'enabled', 'in', 'out', 'file', 'sourcetrack', 'filter'
    ],
    file: ['@id', 'duration', 'rate', 'name', 'pathurl', 'timecode', 'media'],
    fileAudio: ['channelcount'],
    fileTimecode: ['string', 'displayformat', 'rate'],
    fileVideo: ['width', 'height'],
    timecode: ['string', 'frame', 'displayformat', 'rate'],
    sequenceVideo: ['width', 'height', 'pixelaspectratio', 'rate']
  }
}
