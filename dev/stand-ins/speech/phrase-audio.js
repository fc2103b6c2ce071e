// Typed text as 16 kHz audio, and back. Each character is a burst of tone that starts with its code, so a transcript
// holds exactly the part of a phrase that the app passed to the recogniser.

import { createDataView } from '#core/foundation/common/bytes.js'
import { MICROPHONE_SAMPLE_RATE_HZ } from '#core/foundation/services/camera.js'

const CHARACTER_SAMPLES = MICROPHONE_SAMPLE_RATE_HZ * 0.07
const COMMA_PAUSE_SAMPLES = MICROPHONE_SAMPLE_RATE_HZ * 0.25
const CODE_PREFIX = -32768
const TONE = Int16Array.from({ length: CHARACTER_SAMPLES }, (_, index) => 12_000 * Math.sin(index))

export function encodePhrase (text) {
  const characters = text.split('')
  const countSamples = (character) => CHARACTER_SAMPLES + (character === ',' ? COMMA_PAUSE_SAMPLES : 0)
  const samples = new Int16Array(characters.reduce((sum, character) => sum + countSamples(character), 0))
  let offset = 0
  for (const character of characters) {
    samples.set(TONE, offset)
    samples.set([CODE_PREFIX, character.charCodeAt(0)], offset)
    offset += countSamples(character)
  }
  return samples
}

export function decodePhrase (pcmBytes) {
  const view = createDataView(pcmBytes)
  let text = ''
  for (let offset = 0; offset + 2 < pcmBytes.length; offset += 2) {
    if (view.getInt16(offset, true) === CODE_PREFIX) text += String.fromCharCode(view.getUint16(offset + 2, true))
  }
  return text
}
