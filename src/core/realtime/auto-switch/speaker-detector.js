// Finds who is speaking from the cameras' audio levels, sampled every 100 ms.
//
// Each sample votes for the microphone that is nearest to the speaker, compared pair by pair. A speaker is reported
// only after enough votes that a cough cannot be one.

import { createLevelAligner } from './level-aligner.js'
import { createMicrophonePair } from './microphone-pair.js'

const SPEECH_ABOVE_FLOOR_DB = 8
const WINDOW_SAMPLE_COUNT = 10
const SPEAKER_VOTE_COUNT = 7
const OVERLAP_START_VOTE_COUNT = 6
const OVERLAP_VOTE_COUNT = 2
// The minimum margin for a vote to count towards overlapping speech. With distant microphones, a single voice can
// favour the wrong one by up to this much.
const MIN_OVERLAP_MARGIN_DB = 1.5

const countVotes = (votes, slot) => votes.filter((vote) => vote?.slot === slot).length
const countOverlapVotes = (votes, slot) => votes.filter((vote) => vote?.audibleSlots.includes(slot)).length

export function createSpeakerDetector () {
  const aligner = createLevelAligner()
  const pairsBySlots = {}
  const votes = Array(2 * WINDOW_SAMPLE_COUNT).fill(null)
  let isOverlapping = false

  function computeVote (levels) {
    if (levels.every(({ dbfs, floorDbfs }) => dbfs - floorDbfs < SPEECH_ABOVE_FLOOR_DB)) return null
    const scoresDb = levels.map(() => 0)
    const mixedPairs = []
    levels.forEach((first, firstIndex) => levels.forEach((second, secondIndex) => {
      if (first.slot >= second.slot) return
      const pair = pairsBySlots[`${first.slot} ${second.slot}`] ??= createMicrophonePair()
      const { marginDb, isMixed } = pair.compareLevels(first, second)
      if (isMixed) mixedPairs.push([first.slot, second.slot])
      scoresDb[firstIndex] += marginDb
      scoresDb[secondIndex] -= marginDb
    }))
    const bestScoreDb = Math.max(...scoresDb)
    if (bestScoreDb === 0 && levels.length > 1) return null
    const { slot } = levels[scoresDb.indexOf(bestScoreDb)]
    if (bestScoreDb < MIN_OVERLAP_MARGIN_DB * (levels.length - 1)) return { slot, audibleSlots: [] }
    return { slot, audibleSlots: [slot, ...mixedPairs.filter((slots) => slots.includes(slot)).flat()] }
  }

  return {
    /**
     * @param {{ slot: number, rmsDbfs: number }[]} levels
     * @returns {{ slots: number[], onsetSampleCount: number }} The speakers, and how many samples ago they began.
     */
    addSample (levels) {
      const { alignedLevels, delaySampleCount } = aligner.alignLevels(levels)
      votes.shift()
      votes.push(computeVote(alignedLevels))
      const slots = levels.map(({ slot }) => slot)
      const windows = [votes.slice(0, WINDOW_SAMPLE_COUNT), votes.slice(WINDOW_SAMPLE_COUNT)]

      // A change of speaker divides the votes of one window. Only simultaneous speech divides those of both.
      const overlappingSlots = slots.filter((slot) => isOverlapping
        ? countOverlapVotes(votes, slot) >= OVERLAP_VOTE_COUNT
        : countOverlapVotes(votes, slot) >= OVERLAP_START_VOTE_COUNT &&
          windows.every((part) => countOverlapVotes(part, slot) >= OVERLAP_VOTE_COUNT))
      isOverlapping = overlappingSlots.length > 1
      if (isOverlapping) return { slots: overlappingSlots, onsetSampleCount: votes.length + delaySampleCount }

      const speakerSlot = slots.find((slot) => countVotes(windows[1], slot) >= SPEAKER_VOTE_COUNT)
      if (!speakerSlot) return { slots: [], onsetSampleCount: 0 }
      const onsetIndex = windows[1].findIndex((vote) => vote?.slot === speakerSlot)
      const onsetSampleCount = WINDOW_SAMPLE_COUNT - onsetIndex + delaySampleCount
      return { slots: [speakerSlot], onsetSampleCount }
    }
  }
}
