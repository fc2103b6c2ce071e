// Tracks one microphone's noise floor and speech level, so that microphones with unequal gains can be compared.

import { clampValue } from '#core/foundation/common/numbers.js'

// Steps for one 100 ms sample. The floor falls at once and rises slowly; a cough barely moves the speech level.
const FLOOR_RISE_DB = 0.02
const FLOOR_FALL_DB = 3
const SPEECH_RISE_DB = 0.4
const SPEECH_FALL_DB = 0.004

// A first sample can be speech, or digital silence from a microphone that is starting.
const INITIAL_FLOOR_DBFS = { minimum: -80, maximum: -45 }
const INITIAL_RANGE_DB = 20

export function createLevelRange (firstDbfs) {
  let floorDbfs = clampValue(firstDbfs, INITIAL_FLOOR_DBFS.minimum, INITIAL_FLOOR_DBFS.maximum)
  let speechDbfs = floorDbfs

  return {
    /** Returns the level above the floor, and above the middle of the range, which cancels the microphone's gain. */
    addSample (dbfs) {
      floorDbfs += clampValue(Math.max(dbfs, INITIAL_FLOOR_DBFS.minimum) - floorDbfs, -FLOOR_FALL_DB, FLOOR_RISE_DB)
      speechDbfs += clampValue(dbfs - speechDbfs, -SPEECH_FALL_DB, SPEECH_RISE_DB)
      const middleDbfs = (floorDbfs + Math.max(speechDbfs, floorDbfs + INITIAL_RANGE_DB)) / 2
      return { aboveFloorDb: dbfs - floorDbfs, normalizedDb: dbfs - middleDbfs }
    }
  }
}
