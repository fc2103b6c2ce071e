// Which clips are heard, and how loudly. The squares of one moment's gains add up to at most 1: separate microphones
// add in power, so a mix of any number of cameras is about as loud as one.

export const MAX_MIX_LEVEL = 100

export const getMixLevel = (mixLevels, slot) => mixLevels[slot] ?? MAX_MIX_LEVEL

/** Returns the slot of the `single` sound mode: the user's choice, else an external microphone, else the lowest. */
export function getAudioSlot ({ soundCameraSlot, clips }) {
  const externalClips = clips.filter((clip) => clip.hasExternalMic)
  return soundCameraSlot ?? Math.min(...(externalClips.length > 0 ? externalClips : clips).map(({ slot }) => slot))
}

const findFallback = (placements) => placements.find(({ clip }) => clip.hasExternalMic) ?? placements[0]

/** The gain on a take's evened-out audio. A mix's levels set its balance, and the highest of them its volume. */
export const getVolume = ({ soundMode, mixLevels, clips }) =>
  soundMode === 'mix' ? Math.max(0, ...clips.map(({ slot }) => getMixLevel(mixLevels, slot))) / MAX_MIX_LEVEL : 1

function listMixSources (audioSettings, placements) {
  const { mixLevels } = audioSettings
  const levels = placements.map(({ clip }) => getMixLevel(mixLevels, clip.slot))
  const totalLevel = Math.hypot(...levels)
  if (totalLevel === 0) return [{ placement: findFallback(placements), gain: getVolume(audioSettings) }]
  const unityLevel = Math.max(MAX_MIX_LEVEL, totalLevel)
  return placements.map((placement, index) => ({ placement, gain: levels[index] / unityLevel }))
}

/**
 * Returns the clips that are heard in a span of the timeline. Another camera fills a gap in the chosen audio.
 *
 * @param {{ soundMode: string, soundCameraSlot: number | null, mixLevels: object, clips: object[] }} audioSettings
 * @returns {{ placement: import('./clip-placement.js').Placement, gain: number }[]}
 */
export function listAudioSources (audioSettings, { video, audiblePlacements: placements }) {
  if (audioSettings.soundMode === 'mix') return listMixSources(audioSettings, placements).filter(({ gain }) => gain > 0)
  const slot = audioSettings.soundMode === 'follow' ? video.clip.slot : getAudioSlot(audioSettings)
  return [{ placement: placements.find(({ clip }) => clip.slot === slot) ?? findFallback(placements), gain: 1 }]
}
