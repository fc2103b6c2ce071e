// Finds who is speaking from the cameras' audio levels, sampled every 100 ms.
//
// Each sample votes for the microphone that is loudest once gains are cancelled, which rejects bleed. A speaker needs
// more votes than a cough lasts.

import { createLevelRange } from './level-range.js'

const SPEECH_ABOVE_FLOOR_DB = 10
const WINDOW_SAMPLE_COUNT = 10
const SPEAKER_VOTE_COUNT = 7
const OVERLAP_START_VOTE_COUNT = 6
const OVERLAP_VOTE_COUNT = 2

const countVotes = (votes, slot) => votes.filter((vote) => vote === slot).length

export function createSpeakerDetector () {
  const rangesBySlot = new Map()
  const votes = Array(2 * WINDOW_SAMPLE_COUNT).fill(null)
  let isOverlapping = false

  function findLoudestSlot (levels) {
    let loudest = { slot: null, normalizedDb: -Infinity }
    for (const { slot, rmsDbfs } of levels) {
      if (!rangesBySlot.has(slot)) rangesBySlot.set(slot, createLevelRange(rmsDbfs))
      const { aboveFloorDb, normalizedDb } = rangesBySlot.get(slot).addSample(rmsDbfs)
      if (aboveFloorDb >= SPEECH_ABOVE_FLOOR_DB && normalizedDb > loudest.normalizedDb) loudest = { slot, normalizedDb }
    }
    return loudest.slot
  }

  return {
    /**
     * @param {{ slot: number, rmsDbfs: number }[]} levels
     * @returns {{ slots: number[], onsetSampleCount: number }} The speakers, and how many samples ago they began.
     */
    addSample (levels) {
      votes.shift()
      votes.push(findLoudestSlot(levels))
      const slots = levels.map(({ slot }) => slot)
      const windows = [votes.slice(0, WINDOW_SAMPLE_COUNT), votes.slice(WINDOW_SAMPLE_COUNT)]

      // A change of speaker splits one window. Only people who speak together split both.
      const overlappingSlots = slots.filter((slot) => isOverlapping
        ? countVotes(votes, slot) >= OVERLAP_VOTE_COUNT
        : countVotes(votes, slot) >= OVERLAP_START_VOTE_COUNT &&
          windows.every((part) => countVotes(part, slot) >= OVERLAP_VOTE_COUNT))
      isOverlapping = overlappingSlots.length > 1
      if (isOverlapping) return { slots: overlappingSlots, onsetSampleCount: votes.length }

      const speakerSlot = slots.find((slot) => countVotes(windows[1], slot) >= SPEAKER_VOTE_COUNT)
      if (!speakerSlot) return { slots: [], onsetSampleCount: 0 }
      return { slots: [speakerSlot], onsetSampleCount: WINDOW_SAMPLE_COUNT - windows[1].indexOf(speakerSlot) }
    }
  }
}
