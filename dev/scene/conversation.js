// The speakers' turns and syllables as a pure function of scene time. Every camera's video and audio derive from it.

export const SPEAKER_INDICES = [0, 1]

const TURN_SECONDS = 4
const PAUSE_SECONDS = 0.5
const SYLLABLE_SECONDS = 0.25

/** Maps an integer to a repeatable fraction from 0 to 1. */
const hashToFraction = (integer) => (Math.imul(Math.imul(integer, 0x9e3779b1) >>> 15, 0x85ebca6b) >>> 0) / 2 ** 32

/** Returns `loudness` from 0 to 1, and the current syllable's `pitchRatio` and `elapsedSeconds`. */
export function getSpeech (speakerIndex, sceneSeconds) {
  const isSpeaking = Math.floor(sceneSeconds / TURN_SECONDS) % 2 === speakerIndex &&
    sceneSeconds % TURN_SECONDS < TURN_SECONDS - PAUSE_SECONDS
  const syllableIndex = Math.floor(sceneSeconds / SYLLABLE_SECONDS)
  const elapsedSeconds = sceneSeconds - syllableIndex * SYLLABLE_SECONDS
  const emphasis = hashToFraction(syllableIndex)
  const loudness = isSpeaking ? Math.sin(Math.PI * elapsedSeconds / SYLLABLE_SECONDS) * (0.55 + 0.45 * emphasis) : 0
  return { loudness, pitchRatio: 0.9 + 0.25 * emphasis, elapsedSeconds }
}
