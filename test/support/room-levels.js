// A seeded model of a conversation in a reverberant room, and of the link that delivers its levels. A microphone hears
// each voice directly, the room's diffuse reverberation, and noise from the room and from its own preamplifier.

import { sumValues } from '#core/foundation/common/numbers.js'
import { createLevelBuffer } from '#core/realtime/auto-switch/level-buffer.js'
import { createSeededRandom } from '#test/fakes/seeded-random.js'

import { convertToPower, generateConversation } from './conversation-levels.js'

const ROOM_INTERVAL_MS = 50
/** How much louder a voice is on its own microphone than on another, in dB. */
export const CONTRAST_RANGES_DB = { lavalier: [11, 18], table: [4, 7], tripod: [2, 3] }
// The share of reverberation in the power that a voice has on another speaker's microphone.
const REVERBERANT_FRACTION = 0.7

/** Returns `{ speakerIndexes, levelsDbfs }` for every ROOM_INTERVAL_MS. */
export function generateRoomLevels ({ seed, placement, speakerCount, durationMs }) {
  const random = createSeededRandom(`room ${seed}`)
  const drawNormal = (deviation) => deviation * sumValues([0, 1, 2], () => random.getNumber(-1, 1))
  const reverberationDecay = convertToPower(-60 * ROOM_INTERVAL_MS / random.getNumber(300, 700))
  const roomNoiseDbfs = random.getNumber(-64, -52)
  const indexes = [...Array(speakerCount).keys()]
  // The first turn is not always that of the opening camera.
  const rotation = random.pickItem(indexes)
  const getSpeakerIndex = (voiceIndex) => (voiceIndex + rotation) % speakerCount
  const microphones = indexes.map((microphoneIndex) => ({
    gainDb: random.getNumber(-12, 0),
    noisePower: convertToPower(roomNoiseDbfs + random.getNumber(-3, 3)) + convertToPower(random.getNumber(-70, -56)),
    pathsDb: indexes.map((index) => getSpeakerIndex(index) === microphoneIndex
      ? random.getNumber(...CONTRAST_RANGES_DB[placement])
      : random.getNumber(-0.3, 0.3)),
    movementDb: 0,
    interferenceDb: 0
  }))
  let reverberantPower = 0

  const conversation = generateConversation({ seed, speakerCount, durationMs, intervalMs: ROOM_INTERVAL_MS })
  return conversation.map(({ speakerIndexes, voicesDbfs }) => {
    const powers = voicesDbfs.map(convertToPower)
    reverberantPower += (1 - reverberationDecay) * (REVERBERANT_FRACTION * sumValues(powers, Number) - reverberantPower)
    const levelsDbfs = microphones.map((microphone) => {
      const { gainDb, noisePower, pathsDb } = microphone
      microphone.movementDb = 0.99 * microphone.movementDb + drawNormal(0.07)
      const directPower =
        sumValues(indexes, (index) => powers[index] * (convertToPower(pathsDb[index]) - REVERBERANT_FRACTION))
      // Interference between reflections differs at each microphone, and with each syllable.
      microphone.interferenceDb = 0.55 * microphone.interferenceDb + drawNormal(1)
      const speechPower = (directPower * convertToPower(microphone.movementDb) + reverberantPower) *
        convertToPower(microphone.interferenceDb)
      return Math.min(0, gainDb + 10 * Math.log10(speechPower + noisePower * convertToPower(drawNormal(1))))
    })
    return { speakerIndexes: speakerIndexes.map(getSpeakerIndex), levelsDbfs }
  })
}

/** Each returns a function from a sample's index to that of the newest level that has arrived by then. */
export const DELIVERY_MODELS = {
  immediate: () => (index) => index,
  late (random) {
    const lagIntervals = random.getInteger(1, 4)
    return (index) => index - lagIntervals - Number(random.getBoolean(0.1))
  },
  bursty (random) {
    let arrivedIndex = 0
    let stallEndIndex = 0
    return (index) => {
      if (index < stallEndIndex) return arrivedIndex
      if (random.getBoolean(0.3)) stallEndIndex = index + random.getInteger(2, 5)
      return (arrivedIndex = index)
    }
  }
}

/** Returns `{ expectedSlot, levels }` for every 100 ms, as the host in slot 1 reads them from its buffer. */
export function deliverLevels (roomSamples, { seed, delivery }) {
  const random = createSeededRandom(`link ${seed}`)
  const buffer = createLevelBuffer()
  const links = roomSamples[0].levelsDbfs.map((_, index) =>
    ({ nextIndex: 0, getArrivedIndex: DELIVERY_MODELS[index === 0 ? 'immediate' : delivery](random) }))

  return Array.from({ length: roomSamples.length / 2 }, (_, sampleIndex) => {
    links.forEach((link, index) => {
      for (const arrivedIndex = link.getArrivedIndex(sampleIndex); link.nextIndex <= arrivedIndex; link.nextIndex++) {
        const samples = roomSamples.slice(2 * link.nextIndex, 2 * link.nextIndex + 2)
        const power = sumValues(samples, ({ levelsDbfs }) => convertToPower(levelsDbfs[index])) / samples.length
        buffer.addLevel({ slot: index + 1, rmsDbfs: Math.round(100 * Math.log10(power)) / 10 })
      }
    })
    const { speakerIndexes } = roomSamples[2 * sampleIndex]
    return { expectedSlot: speakerIndexes.length === 1 ? speakerIndexes[0] + 1 : null, levels: buffer.readSamples()[0] }
  })
}
