// Generates the audio levels of a conversation, with one microphone for each speaker: syllables, pauses, bleed, unequal
// gains and noise floors, and coughs.

import { createSeededRandom } from '#test/fakes/seeded-random.js'

export const convertToPower = (dbfs) => 10 ** (dbfs / 10)

/**
 * Returns `{ speakerIndexes, voicesDbfs, levelsDbfs }` for each interval: each voice alone, and each microphone. With
 * `overlapProbability`, two may share a turn.
 */
export function generateConversation ({ seed, speakerCount, durationMs, intervalMs, overlapProbability = 0 }) {
  const random = createSeededRandom(seed)
  const sampleCount = durationMs / intervalMs
  const drawSampleCount = (minimumMs, maximumMs) => Math.round(random.getNumber(minimumMs, maximumMs) / intervalMs)
  const indexes = [...Array(speakerCount).keys()]
  const speakers = indexes.map((speakerIndex) => ({
    voiceDbfs: random.getNumber(-34, -24),
    gainDb: random.getNumber(-9, 9),
    noiseDbfs: random.getNumber(-65, -59),
    bleedDb: indexes.map((otherIndex) => otherIndex === speakerIndex ? 0 : random.getNumber(-15, -6)),
    sourceDbfs: Array(sampleCount).fill(-Infinity)
  }))
  const speakerIndexesBySample = Array(sampleCount).fill([])

  function addSpeech ({ voiceDbfs, sourceDbfs }, start, end) {
    for (let index = start; index < end;) {
      const syllableEnd = Math.min(end, index + drawSampleCount(100, 300))
      sourceDbfs.fill(voiceDbfs + random.getNumber(-10, 5), index, syllableEnd)
      index = syllableEnd + (random.getBoolean(0.12) ? drawSampleCount(150, 600) : drawSampleCount(0, 60))
    }
  }

  for (let start = 0, speakerIndex = 0; start < sampleCount;) {
    const end = start + drawSampleCount(2000, 14_000)
    const nextIndex = random.pickItem(indexes.filter((index) => index !== speakerIndex))
    const turnIndexes = random.getBoolean(overlapProbability) ? [speakerIndex, nextIndex] : [speakerIndex]
    for (const index of turnIndexes) addSpeech(speakers[index], start, end)
    speakerIndexesBySample.fill(turnIndexes, start, end)
    speakerIndex = nextIndex
    start = end + drawSampleCount(100, 1200)
  }

  for (let start = drawSampleCount(2000, 9000); start < sampleCount; start += drawSampleCount(4000, 25_000)) {
    const { voiceDbfs, sourceDbfs } = random.pickItem(speakers)
    sourceDbfs.fill(voiceDbfs + 12, start, start + drawSampleCount(200, 450))
  }

  return speakerIndexesBySample.map((speakerIndexes, sampleIndex) => ({
    speakerIndexes,
    voicesDbfs: speakers.map(({ sourceDbfs }) => sourceDbfs[sampleIndex]),
    levelsDbfs: speakers.map(({ gainDb, noiseDbfs, bleedDb }) => {
      const powers = speakers.map(({ sourceDbfs }, index) => convertToPower(sourceDbfs[sampleIndex] + bleedDb[index]))
      const noisePower = convertToPower(noiseDbfs + random.getNumber(-2, 2))
      return Math.min(0, gainDb + 10 * Math.log10(powers.reduce((sum, power) => sum + power, noisePower)))
    })
  }))
}
